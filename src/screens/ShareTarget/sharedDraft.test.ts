import fc from 'fast-check';
import { itemFormSchema } from '../../libs/utils/form.utils';
import { createSharedDraft } from './sharedDraft';

test('any non-blank text without a link gives a name that the form accepts', () => {
  const nonBlankText = fc
    .string({ unit: 'grapheme', maxLength: 300, size: 'max' })
    .filter(text => text.trim() !== '');
  fc.assert(
    fc.property(nonBlankText, text => {
      const { name } = createSharedDraft(text, null);
      expect(itemFormSchema.shape.name.safeParse(name).success).toBe(true);
    }),
    { seed: 1 },
  );
});
