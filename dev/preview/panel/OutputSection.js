import {Fragment} from 'react';

import Section from './Section';

const OUTPUT_LABELS = {
  vibrationCount: 'Vibrations',
  settingsOpenCount: 'Settings opened',
  copiedText: 'Last copied',
  openedUrl: 'Last link',
  sharedText: 'Last shared',
};

export default function OutputSection({output}) {
  return (
    <Section title="Sent to the phone">
      <dl>
        {Object.entries(OUTPUT_LABELS).map(([name, label]) => (
          <Fragment key={name}>
            <dt>{label}</dt>
            <dd>{output[name] ?? '—'}</dd>
          </Fragment>
        ))}
      </dl>
    </Section>
  );
}
