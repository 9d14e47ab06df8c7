import { assistant } from './assistant';
import { audit } from './audit';
import { auth } from './auth';
import { billing } from './billing';
import { calls } from './calls';
import { common } from './common';
import { components } from './components';
import { contacts } from './contacts';
import { dictation } from './dictation';
import { files } from './files';
import { glossary } from './glossary';
import { healthcare } from './healthcare';
import { history } from './history';
import { home } from './home';
import { languages } from './languages';
import { messages } from './messages';
import { organization } from './organization';
import { rooms } from './rooms';
import { settings } from './settings';
import { sso } from './sso';
import { translation } from './translation';
import { voice } from './voice';

export const en = {
  assistant,
  audit,
  auth,
  billing,
  calls,
  common,
  components,
  contacts,
  dictation,
  files,
  glossary,
  healthcare,
  history,
  home,
  languages,
  messages,
  organization,
  rooms,
  settings,
  sso,
  translation,
  voice,
};
