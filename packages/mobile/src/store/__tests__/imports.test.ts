import { buildImportJob } from '@quadrello/dev/standIns/importJob';
import { APP_LINKS, MAX_UPLOAD_FILE_BYTES } from '@quadrello/shared';
import { createSignedInPhone } from '../../__tests__/support/testPhone';
import { pickAndImportFiles } from '../thunks/imports';

const FILE = { name: 'ride.gpx', text: '<gpx/>' };

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

function importFiles(...files) {
  phone.device.filePicker.selection = files;
  return phone.dispatchAction(pickAndImportFiles());
}

it('does not upload a file above the size limit', async () => {
  await importFiles({ ...FILE, sizeBytes: MAX_UPLOAD_FILE_BYTES + 1 });
  expect(phone.countRequests('POST /imports')).toBe(0);
});

describe('when the server refuses the first of two files', () => {
  beforeEach(() => {
    phone.backend.failRequests(422, 'unsupported', {
      route: 'POST /imports',
      count: 1,
    });
    return importFiles({ name: 'photo.jpg', text: 'JFIF' }, FILE);
  });

  it('lists that file with the reason', () => {
    expect(phone.state.fileUploads).toMatchObject([
      { file: { name: 'photo.jpg' }, errorCode: 'unsupported' },
    ]);
  });

  it('still imports the second', () => {
    expect(phone.services.pushChannel.trackedJobs).toMatchObject([
      { fileName: FILE.name },
    ]);
  });
});

it.each(['GET /tiles', 'GET /rides'])(
  'requests %s again when an import finishes',
  async route => {
    const previousCount = phone.countRequests(route);
    phone.services.pushChannel.emitMessage({
      type: 'importFinished',
      job: buildImportJob({ state: 'done' }),
    });
    await phone.waitUntilIdle();
    expect(phone.countRequests(route)).toBe(previousCount + 1);
  }
);

it('reports a declined consent', async () => {
  await phone.openLink(
    `${APP_LINKS.connectionCallback}/strava?state=abc&error=access_denied`
  );
  expect(phone.state.notices.current).toEqual({
    kind: 'connectionDeclined',
    platform: 'strava',
  });
});
