import './intl';

import { i18n } from '@lingui/core';
import { compileMessage, type CompiledMessage } from '@lingui/message-utils/compileMessage';

const compiled = new Map<string, CompiledMessage>();

// English is the source language: its messages are the ones written in the code. Lingui would parse one on each use.
i18n.setMessagesCompiler((message) => {
  const parts = compiled.get(message) ?? compileMessage(message);
  compiled.set(message, parts);
  return parts;
});
i18n.loadAndActivate({ locale: 'en', messages: {} });
