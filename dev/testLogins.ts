/** The app users of the demo household. */
export const TEST_LOGINS = {
  sam: { displayName: 'Sam', description: 'Owner', email: 'sam@example.com' },
  jo: { displayName: 'Jo', description: "Member, Leo's carer", email: 'jo@example.com' },
  mia: { displayName: 'Mia', description: 'Member', email: 'mia@example.com' },
};

type TestLoginName = keyof typeof TEST_LOGINS;

export const TEST_LOGIN_NAMES = Object.keys(TEST_LOGINS) as TestLoginName[];
