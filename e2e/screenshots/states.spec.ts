import { testDataStates } from './dataStates';

/** For each screen that loads data, the names of the tabs and buttons that lead to it from Home. */
const SCREEN_PATHS: Record<string, (string | RegExp)[]> = {
  'language-picker': [/^Translate to/],
  voice: ['Voice'],
  captions: ['Live captions'],
  history: ['History'],
  phrasebook: ['History', 'Phrasebook'],
  glossary: ['Text', 'Glossary'],
  calls: ['Calls'],
  messages: ['Messages'],
  contacts: ['Messages', 'New message'],
  assistant: ['Assistant'],
  'assistant-conversations': ['Assistant', 'Conversations'],
  'audit-log': ['Settings', /^Organisation/, /^Audit log/],
  usage: ['Settings', /^Usage/],
  devices: ['Settings', 'Devices'],
  export: ['Settings', 'Export my data'],
  'plan-picker': ['Settings', 'Change plan'],
};

for (const [screenName, controlNames] of Object.entries(SCREEN_PATHS)) {
  testDataStates(screenName, async ({ page, signIn, interceptRequests }) => {
    await interceptRequests();
    await signIn({ plan: 'enterprise' });
    for (const name of controlNames) {
      const options = { name, exact: true };
      await page.getByRole('tab', options).or(page.getByRole('button', options)).click();
    }
  });
}
