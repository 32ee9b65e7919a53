export const TEST_PASSWORD = 'amptap-demo';

export function buildLogin(name, email, role) {
  return {name, email, role, password: TEST_PASSWORD};
}

/** The company that holds the demo data, and each end-to-end test's company. */
export const DEMO_COMPANY = {
  name: 'Northside Electrical',
  members: [
    buildLogin('Sam Okafor', 'sam@northside.example', 'lead'),
    buildLogin('Jo Berg', 'jo@northside.example', 'installer'),
  ],
};

/** A company that starts with no records. */
export const EMPTY_COMPANY = {
  name: 'Severn Solar',
  members: [buildLogin('Alex Morgan', 'alex@severn.example', 'lead')],
};

export const TEST_LOGINS = [DEMO_COMPANY, EMPTY_COMPANY].flatMap(company =>
  company.members.map(member => ({...member, companyName: company.name})),
);
