import AppVersion from '../components/account/AppVersion';
import BadgeLegend from '../components/account/BadgeLegend';
import PrivacyPolicyLink from '../components/account/PrivacyPolicyLink';
import IconTile from '../components/IconTile';
import ListCard from '../components/ListCard';
import ListRow from '../components/ListRow';
import PmuIllustration from '../components/PmuIllustration';
import Screen from '../components/Screen';
import Section from '../components/Section';
import {PMU_MESSAGES} from '../constants/pmuMessages';

const SCANNING_TIPS = [
  {
    icon: 'logo-apple',
    title: 'iPhone',
    body: "Touch the top edge of the phone to the PMU's NFC mark.",
  },
  {
    icon: 'logo-android',
    title: 'Android',
    body: 'Lay the back of the phone on the mark. If nothing happens, slide it slowly towards the camera.',
  },
  {
    icon: 'hand-left-outline',
    title: 'Keep still until it buzzes',
    body: 'Writing takes a few seconds. A thick case, a magnet or a bank card can block the signal.',
  },
];

// Several failure codes share one message.
const DISTINCT_PMU_MESSAGES = [...new Set(Object.values(PMU_MESSAGES))];

export default function HelpTopicsScreen() {
  return (
    <Screen title="Help">
      <PmuIllustration size="sm" />
      <Section title="Where to hold the phone">
        <ListCard>
          {SCANNING_TIPS.map(({icon, title, body}) => (
            <ListRow
              key={title}
              left={<IconTile icon={icon} tone="accent" />}
              title={title}
              subtitle={body}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Badges">
        <BadgeLegend />
      </Section>
      <Section title="PMU messages">
        <ListCard>
          {DISTINCT_PMU_MESSAGES.map(({title, body}) => (
            <ListRow key={title} title={title} subtitle={body} />
          ))}
        </ListCard>
      </Section>
      <PrivacyPolicyLink />
      <AppVersion />
    </Screen>
  );
}
