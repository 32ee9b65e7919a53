import {TEST_LOGINS, TEST_PASSWORD} from '../../testLogins.mjs';
import Section from './Section';

const CREDENTIALS = [
  ...TEST_LOGINS.map(({email, role, companyName}) => ({
    text: email,
    description: `${companyName}, ${role}`,
  })),
  {text: TEST_PASSWORD, description: 'Password for every login'},
];

export default function LoginSection() {
  return (
    <Section title="Test logins">
      {CREDENTIALS.map(({text, description}) => (
        <div key={text} className="row">
          <div className="summary">
            <code>{text}</code>
            <small>{description}</small>
          </div>
          <button
            className="text"
            aria-label={`Copy ${text}`}
            onClick={() => navigator.clipboard.writeText(text)}>
            Copy
          </button>
        </div>
      ))}
    </Section>
  );
}
