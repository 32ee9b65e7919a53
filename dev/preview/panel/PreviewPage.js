import {useRef, useState} from 'react';

import {REGULAR_PHONE_SIZE, SMALL_PHONE_SIZE} from '../phoneSizes.mjs';
import ConditionsSection from './ConditionsSection';
import LoginSection from './LoginSection';
import OutputSection from './OutputSection';
import Section from './Section';
import Select from './Select';
import TagSection from './TagSection';
import useSimulator from './useSimulator';

const PHONE_URL = `phone.html?${new URLSearchParams({apiUrl: import.meta.env.API_URL})}`;

const SIZE_OPTIONS = [REGULAR_PHONE_SIZE, SMALL_PHONE_SIZE].map(size => ({
  label: `${size.width} × ${size.height}`,
  value: size,
}));

// An iframe's prefers-color-scheme follows the color-scheme of its element.
const COLOR_SCHEME_OPTIONS = [
  {label: 'System', value: 'light dark'},
  {label: 'Light', value: 'light'},
  {label: 'Dark', value: 'dark'},
];

export default function PreviewPage() {
  const frameRef = useRef(null);
  const {simulator, isWaitingForTag, output} = useSimulator(frameRef);
  const [size, setSize] = useState(REGULAR_PHONE_SIZE);
  const [colorScheme, setColorScheme] = useState(COLOR_SCHEME_OPTIONS[0].value);

  const restartApp = () => frameRef.current.contentWindow.location.reload();

  return (
    <main>
      <iframe
        ref={frameRef}
        title="Phone"
        src={PHONE_URL}
        style={{...size, colorScheme}}
      />
      <fieldset className="panel" disabled={!simulator}>
        <h1>
          Amptap preview{' '}
          <small>The real app and server, on a simulated phone</small>
        </h1>
        <div className="column wide">
          <TagSection
            isWaitingForTag={isWaitingForTag}
            onPresentTag={simulator?.fakes.nfc.presentTag}
          />
          <OutputSection output={output} />
        </div>
        <div className="column">
          <LoginSection />
          <ConditionsSection
            onChange={simulator?.setConditions}
            onRestart={restartApp}
          />
          <Section title="Phone">
            <Select
              label="Screen"
              options={SIZE_OPTIONS}
              value={size}
              onChange={setSize}
            />
            <Select
              label="Appearance"
              options={COLOR_SCHEME_OPTIONS}
              value={colorScheme}
              onChange={setColorScheme}
            />
            <button onClick={restartApp}>Kill and restart the app</button>
          </Section>
        </div>
      </fieldset>
    </main>
  );
}
