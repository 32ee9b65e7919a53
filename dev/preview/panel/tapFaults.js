import {PMU_WRITE_FAULTS} from '../../fakes/fakePmu';
import {TAG_LOSS_STEPS} from '../../fakes/fakeTap';

/** The options of the fault selector. */
export const TAP_FAULTS = [
  {label: 'None', value: {}},
  {label: 'Tag leaves during the read', value: {leavesAt: TAG_LOSS_STEPS.read}},
  {
    label: 'Tag leaves before the write',
    value: {leavesAt: TAG_LOSS_STEPS.beforeWrite},
  },
  {
    label: 'Tag leaves during the write',
    value: {leavesAt: TAG_LOSS_STEPS.duringWrite},
  },
  {
    label: 'Tag leaves after the write',
    value: {leavesAt: TAG_LOSS_STEPS.afterWrite},
  },
  {
    label: 'PMU applies the settings late',
    value: {writeFault: PMU_WRITE_FAULTS.appliesLate},
  },
  {
    label: 'PMU refuses the settings',
    value: {writeFault: PMU_WRITE_FAULTS.neverApplies},
  },
  {
    label: 'PMU never reads the command',
    value: {writeFault: PMU_WRITE_FAULTS.holdsCommand},
  },
  {label: 'Tag is read-only', value: {tagProperties: {isWritable: false}}},
  {label: 'Tag is too small', value: {tagProperties: {capacityBytes: 96}}},
];
