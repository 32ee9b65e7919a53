import Icon from '../Icon';
import ListCard from '../ListCard';
import ListRow from '../ListRow';

const STEP_LABELS = [
  {active: 'Looking for the PMU…', done: 'Right PMU found'},
  {
    upcoming: 'Write the settings',
    active: 'Writing the settings…',
    done: 'Settings written',
  },
  {
    upcoming: 'Wait for the PMU to confirm',
    active: 'Waiting for the PMU to confirm…',
    done: 'Confirmed by the PMU',
  },
];

const STATUS_ICONS = {
  upcoming: {name: 'ellipse-outline', color: 'outline'},
  active: {name: 'sync-circle', color: 'accent'},
  done: {name: 'checkmark-circle', color: 'success'},
};

function getStepStatus(stepIndex, activeStepIndex) {
  if (stepIndex === activeStepIndex) {
    return 'active';
  }
  return stepIndex < activeStepIndex ? 'done' : 'upcoming';
}

/** The steps of an NFC write. Without `activeStepIndex` all are ticked. */
export default function WriteChecklist({activeStepIndex = STEP_LABELS.length}) {
  return (
    <ListCard>
      {STEP_LABELS.map((labels, index) => {
        const status = getStepStatus(index, activeStepIndex);
        return (
          <ListRow
            key={labels.done}
            title={labels[status]}
            titleColor={status === 'upcoming' ? 'textSecondary' : 'text'}
            left={<Icon size="lg" {...STATUS_ICONS[status]} />}
          />
        );
      })}
    </ListCard>
  );
}
