import { createTranslate } from '@/locales/translate';

import { LANGUAGES } from '../locale';
import {
  displayNameSchema,
  emailSchema,
  joinCodeSchema,
  rejectionCommentSchema,
  signInCodeSchema,
} from './forms';

describe('crew form schemas', () => {
  it.each(LANGUAGES)('reads the join code from a pasted invitation in %s', (language) => {
    const invitation = { orgName: 'Northside: Framing', joinCode: 'K7QM-4TXD' };
    const message = createTranslate(language)('review.invite.message', invitation);

    expect(joinCodeSchema.parse(message)).toBe('K7QM4TXD');
  });

  it.each([
    [' Ana.Rivera@Example.COM ', 'ana.rivera@example.com', emailSchema],
    ['josé@example.com', 'josé@example.com', emailSchema],
    ['482 913', '482913', signInCodeSchema],
    ['４８２９１３', '482913', signInCodeSchema],
    [' k7qm–4txd ', 'K7QM4TXD', joinCodeSchema],
    [' Ana ', 'Ana', displayNameSchema],
  ])('normalizes %j to %j', (text, expected, schema) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it.each([
    ['ana@example', 'account.errors.email', emailSchema],
    ['ana@example,com', 'account.errors.email', emailSchema],
    ['ana..rivera@example.com', 'account.errors.email', emailSchema],
    ['ana,rivera@example.com', 'account.errors.email', emailSchema],
    ['48291', 'account.errors.signInCode', signInCodeSchema],
    ['48291O', 'account.errors.signInCode', signInCodeSchema],
    ['K7QM-4TX', 'account.errors.joinCode', joinCodeSchema],
    ['  ', 'account.errors.nameRequired', displayNameSchema],
    ['a'.repeat(61), 'account.errors.nameTooLong', displayNameSchema],
    [' \n', 'review.errors.commentRequired', rejectionCommentSchema],
  ])('rejects %j with %s', (text, expected, schema) => {
    expect(schema.safeParse(text).error?.issues[0]?.message).toBe(expected);
  });
});
