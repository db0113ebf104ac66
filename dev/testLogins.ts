export interface TestLogin {
  username: string;
  password: string;
  displayName: string;
  role: 'staff' | null;
  areaCodes: string[];
}

const password = 'kilopost-dev';

export const TEST_LOGINS = {
  area1: { username: 'dev-area1', password, displayName: 'Area A1 engineer', role: 'staff', areaCodes: ['A1'] },
  area2: { username: 'dev-area2', password, displayName: 'Area A2 engineer', role: 'staff', areaCodes: ['A2'] },
  allAreas: {
    username: 'dev-all-areas',
    password,
    displayName: 'National duty officer',
    role: 'staff',
    areaCodes: ['A1', 'A2', 'A3', 'A4'],
  },
  noAreas: { username: 'dev-no-areas', password, displayName: 'Unassigned engineer', role: 'staff', areaCodes: [] },
  noRole: { username: 'dev-no-role', password, displayName: 'Web system user', role: null, areaCodes: [] },
} satisfies Record<string, TestLogin>;

export type TestLoginName = keyof typeof TEST_LOGINS;
