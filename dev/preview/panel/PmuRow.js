import {createFakePmu} from '../../fakes/fakePmu';
import {savePmuState} from './simulatedPmus';

export default function PmuRow({label, state, canTap, onTap}) {
  const pmu = createFakePmu(state);
  const {serial, deviceVersion, settings, status} = pmu.toJSON();
  const hasFault = status === 'fault';

  function toggleFault() {
    pmu.setStatus(hasFault ? 'ok' : 'fault');
    savePmuState(pmu.toJSON());
  }

  function resetToFactory() {
    pmu.resetToFactory();
    savePmuState(pmu.toJSON());
  }

  return (
    <li className="row" aria-label={serial}>
      <div className="summary">
        <strong>{label}</strong>
        <small>
          <code>{serial}</code> · v{deviceVersion}
          {settings &&
            ` · ${settings.maxLoadAmps} A · ${settings.gridLimitKw} kW`}
        </small>
      </div>
      <button
        className="text"
        title="Report a fault"
        aria-pressed={hasFault}
        onClick={toggleFault}>
        Fault
      </button>
      <button
        className="text"
        title="Reset to factory settings"
        onClick={resetToFactory}>
        Reset
      </button>
      <button disabled={!canTap} onClick={onTap}>
        Tap
      </button>
    </li>
  );
}
