import { screen } from '@testing-library/react-native';

import { listImageFileNames, openEditor, selectOption } from './editor-driver';
import { createDeferred } from '../../fakes/deferred';
import { createImageInfo } from '../../fakes/media-fixtures';

describe('Sharp Photo', () => {
  it('shows the output size and the source size', async () => {
    await openEditor('photo', createImageInfo({ width: 6000, height: 4000 }));

    expect(screen.getByText('3840 × 2560')).toBeOnTheScreen();
    expect(screen.getByText('JPEG · was 6000 × 4000')).toBeOnTheScreen();
  });

  it('says that a small photo keeps its size', async () => {
    await openEditor('photo', createImageInfo({ width: 1200, height: 800 }));

    expect(screen.getByText('JPEG · full size')).toBeOnTheScreen();
  });

  it('updates the output size for a 9:16 frame', async () => {
    await openEditor('photo', createImageInfo());

    await selectOption('Blurred fill');

    expect(screen.getByText('2160 × 3840')).toBeOnTheScreen();
  });

  it('offers no target app', async () => {
    await openEditor('photo', createImageInfo());

    expect(screen.queryByRole('button', { name: /^For / })).not.toBeOnTheScreen();
  });

  it('shows the extracted preview in the main picture and in each frame choice', async () => {
    await openEditor('photo', createImageInfo());

    expect(listImageFileNames('picture')).toEqual(Array(4).fill('photo.jpg'));
  });

  it('shows the thumbnail until the preview has loaded', async () => {
    await openEditor('photo', createImageInfo(), {}, ({ transcoder }) => {
      jest.spyOn(transcoder, 'extractThumbnails').mockReturnValue(createDeferred().promise);
    });

    expect(listImageFileNames('picture')).toEqual(Array(4).fill('thumbnail.jpg'));
  });
});

describe('Photo to Video', () => {
  it('opens as a silent 10 s video', async () => {
    await openEditor('photoVideo', createImageInfo(), { frame: 'blur' });

    expect(screen.getByText('10 s video')).toBeOnTheScreen();
    expect(screen.getByText('1080 × 1920 · no sound')).toBeOnTheScreen();
  });

  it('changes the length', async () => {
    await openEditor('photoVideo', createImageInfo());

    await selectOption('15 s');

    expect(screen.getByText('15 s video')).toBeOnTheScreen();
  });
});
