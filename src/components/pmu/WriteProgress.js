import {NFC_PROMPTS} from '../../constants/pmuMessages';
import useAnnouncement from '../../hooks/useAnnouncement';
import {WRITE_PHASES} from '../../store/pmu/writeThunks';
import PmuPrompt from './PmuPrompt';
import WriteChecklist from './WriteChecklist';

const STEP_PHASES = [
  WRITE_PHASES.waiting,
  WRITE_PHASES.writing,
  WRITE_PHASES.confirming,
];

/** The phases during which the phone has to be at the PMU. */
export default function WriteProgress({phase, serial}) {
  const isWaiting = phase === WRITE_PHASES.waiting;
  useAnnouncement(NFC_PROMPTS[phase]);
  return (
    <>
      <PmuPrompt
        title={isWaiting ? NFC_PROMPTS.waiting : 'Keep holding'}
        serial={serial}
      />
      <WriteChecklist activeStepIndex={STEP_PHASES.indexOf(phase)} />
    </>
  );
}
