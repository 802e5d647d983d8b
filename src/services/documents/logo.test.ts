import { MAX_LOGO_URI_LENGTH } from '@/domain/settings';
import { createTestApp } from '@test/testApp';

import { InvalidLogoError, pickLogo } from './logo';

async function pickImage(base64: string | null) {
  const { context, device } = await createTestApp();
  device.filePicker.image.set(
    base64 === null
      ? null
      : { uri: 'file:///logo.png', mimeType: 'image/png', base64, blob: new Blob([]) },
  );
  return pickLogo(context);
}

describe('pickLogo', () => {
  it('returns a data URI', async () => {
    expect(await pickImage('AAAA')).toBe('data:image/png;base64,AAAA');
  });

  it('returns null when the picker is cancelled', async () => {
    expect(await pickImage(null)).toBeNull();
  });

  it('rejects an image that settings cannot store', async () => {
    await expect(pickImage('A'.repeat(MAX_LOGO_URI_LENGTH))).rejects.toThrow(InvalidLogoError);
  });
});
