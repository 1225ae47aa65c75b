import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createImageInfo, createVideoInfo } from '../../fakes/media-fixtures';
import { launchTestApp } from '../../test-app';
import { advanceTimers, pressButton, renderApp } from '../render-app';

let app;

beforeEach(async () => {
  app = await launchTestApp();
});

const renderHistory = () => renderApp(app, '/history');
const getRow = (name = /Status Clips/) => screen.getByRole('button', { name });

/** Each of these adds one Status Clips job with that status. */
const addJobByStatus = {
  done: () => app.runExport('clips', createVideoInfo()),
  running: () => app.startPausedExport('clips', createVideoInfo(), {}, 2),
  queued: async () => {
    await app.startPausedExport('photo', createImageInfo());
    await app.startExport('clips', createVideoInfo());
  },
  failed: async () => {
    app.services.fileStorage.availableBytes = 0;
    await app.runExport('clips', createVideoInfo());
  },
  cancelled: async () => app.stores.queue.cancelJob(await addJobByStatus.running()),
};

async function addPhotoJob(creationDate) {
  const { job } = await app.runExport('photo', createImageInfo());
  const sql = 'UPDATE Job SET createdAt = ? WHERE id = ?';
  await app.services.database.executeSql(sql, [creationDate.toISOString(), job.id]);
  await app.stores.history.loadFirstPage();
}

describe('empty History', () => {
  it('acceptance check 11: shows the empty state on a fresh install', async () => {
    await renderApp(app);

    await pressButton('History');

    expect(screen.getByText('Nothing here yet.')).toBeOnTheScreen();
    expect(screen.getByText('Pick a video or photo to begin.')).toBeOnTheScreen();
  });

  it('offers a way to Home', async () => {
    await renderHistory();

    await pressButton('Get started');

    expect(screen).toHavePathname('/');
  });
});

describe('list', () => {
  it.each([
    ['done', /4 clips · 184 MB.*Done/],
    ['running', /Clip 2 of 4.*46%/],
    ['queued', /4 clips.*Waiting/],
    ['failed', /Not enough storage.*Failed/],
    ['cancelled', /No files.*Cancelled/],
  ])('describes a %s job', async (status, expectedText) => {
    await addJobByStatus[status]();

    await renderHistory();

    expect(getRow()).toHaveTextContent(expectedText);
  });

  it('puts jobs under one heading a day, newest first', async () => {
    await addPhotoJob(new Date(2026, 1, 27, 7, 0));
    await addPhotoJob(new Date(2026, 1, 28, 23, 59));
    await addPhotoJob(new Date(2026, 2, 1, 0, 0));
    await addPhotoJob(new Date(2026, 2, 1, 9, 30));
    await renderApp(app);
    jest.setSystemTime(new Date(2026, 2, 1, 10, 0));

    await pressButton('History');

    const texts = screen.getAllByText(/day|[AP]M/).map((text) => text.props.children);
    expect(texts).toEqual([
      'Today',
      expect.stringContaining('9:30'),
      expect.stringContaining('12:00'),
      'Yesterday',
      expect.stringContaining('11:59'),
      'Friday, February 27',
      expect.stringContaining('7:00'),
    ]);
  });

  it('shows the total size', async () => {
    await addJobByStatus.done();
    await addJobByStatus.done();

    await renderHistory();

    expect(screen.getByText('368 MB on this phone')).toBeOnTheScreen();
  });

  it('opens the job of a pressed row', async () => {
    const { job } = await addJobByStatus.done();
    await renderHistory();

    await pressButton(/Status Clips/);

    expect(screen).toHavePathname(`/jobs/${job.id}`);
  });

  it('updates the running row without rendering the list', async () => {
    const jobId = await addJobByStatus.running();
    await renderHistory();
    const { renderItem } = screen.getByTestId('history-list').props;
    const progress = { jobId, step: 3, totalSteps: 4, fraction: 0 };

    await act(async () => app.services.transcoder.events.emit('progress', progress));

    expect(getRow()).toHaveTextContent(/Clip 3 of 4/);
    expect(screen.getByTestId('history-list').props.renderItem).toBe(renderItem);
  });
});

describe('paging', () => {
  beforeEach(async () => {
    for (let jobIndex = 0; jobIndex < 25; jobIndex += 1) {
      await app.runExport('photo', createImageInfo());
    }
    await renderHistory();
    await act(async () => fireEvent(screen.getByTestId('history-list'), 'endReached'));
  });

  it('loads the next page at the end of the list', () => {
    expect(screen.getByTestId('history-list').props.data).toHaveLength(25);
  });

  it('opens with only the first page again', async () => {
    await pressButton('Back');

    await pressButton('History');

    expect(screen.getByTestId('history-list').props.data).toHaveLength(20);
  });
});

describe('deletion', () => {
  async function requestDeletion() {
    await renderHistory();
    await userEvent.longPress(getRow());
  }

  it('acceptance check 10: deletes the entry and its files, and keeps the gallery copy', async () => {
    await app.runExport('photo', createImageInfo());
    await renderHistory();
    await pressButton(/Sharp Photo/);
    await pressButton('Save to gallery');
    await pressButton('Close');

    await userEvent.longPress(getRow(/Sharp Photo/));
    await pressButton('Delete');

    expect(screen.getByText('Nothing here yet.')).toBeOnTheScreen();
    expect(app.services.fileStorage.listFilePaths()).toEqual([]);
    expect(app.services.gallery.fileNames).toHaveLength(1);
  });

  it.each([
    ['done', 'Delete these 4 clips?', /^This frees 184 MB\. Copies saved to your gallery stay/],
    ['running', 'Stop and delete this export?', /^Its progress will be lost/],
    ['queued', 'Stop and delete this export?', /^It hasn't started yet/],
    ['failed', 'Delete this failed export?', /^This frees 362 MB, and you can no longer retry/],
    ['cancelled', 'Delete this cancelled export?', /^This only removes it from History/],
  ])('words the confirmation for a %s job', async (status, expectedTitle, expectedMessage) => {
    await addJobByStatus[status]();

    await requestDeletion();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('rewords the confirmation when the job finishes behind it', async () => {
    await addJobByStatus.running();
    await requestDeletion();

    app.services.transcoder.resumeJob();
    await advanceTimers(100);

    expect(screen.getByText('Delete these 4 clips?')).toBeOnTheScreen();
  });

  it('keeps the job for Keep', async () => {
    await addJobByStatus.done();
    await requestDeletion();

    await pressButton('Keep');

    expect(getRow()).toBeOnTheScreen();
  });

  it('leaves no file of a running job', async () => {
    await addJobByStatus.running();
    await requestDeletion();

    await pressButton('Delete');

    expect(app.services.fileStorage.listFilePaths()).toEqual([]);
  });
});

describe('ways to the delete confirmation', () => {
  beforeEach(async () => {
    await addJobByStatus.done();
    await renderHistory();
  });

  it('offers Delete after a swipe', async () => {
    fireEvent(getRow(), 'swipeableOpenStartDrag');
    await pressButton('Delete');

    expect(screen.getByText('Delete these 4 clips?')).toBeOnTheScreen();
  });

  it('offers Delete without a gesture, after Edit', async () => {
    await pressButton('Edit');
    await pressButton(/^Delete Status Clips from/);

    expect(screen.getByText('Delete these 4 clips?')).toBeOnTheScreen();
  });

  it('offers Delete as a screen reader action', () => {
    fireEvent(getRow(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

    expect(screen.getByText('Delete these 4 clips?')).toBeOnTheScreen();
  });
});
