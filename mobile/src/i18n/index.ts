import './intl';

import { i18n } from '@lingui/core';
import { compileMessage, type CompiledMessage } from '@lingui/message-utils/compileMessage';

import { messages } from './locales/en/messages';

const compiled = new Map<string, CompiledMessage>();

// A message that the catalogue lacks is shown as the code has it. Lingui would parse it on each use.
i18n.setMessagesCompiler((message) => {
  const parts = compiled.get(message) ?? compileMessage(message);
  compiled.set(message, parts);
  return parts;
});
i18n.loadAndActivate({ locale: 'en', messages });
