import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { checkChanges } from '@tenon/domain';
import { render } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { File } from 'expo-file-system';
import { createApp } from '../../../apps/mobile/src/createApp';
import { nativeDevice } from '../../../apps/mobile/src/infrastructure/native/nativeDevice';
import { Engine } from '../../../apps/mobile/src/sync/engine';
import { Booklets } from '../../../dev/memoryServer/booklets';
import { network } from './nativeHalves';

function bookletWith(questions) {
  const [orgId, userId, cohortId, enrollmentId, templateId, activityId] = Array.from({ length: 6 }, () =>
    randomUUID(),
  );
  const createdAt = '2026-09-01T08:00:00Z';
  const person = { email: 'lea@example.org', displayName: 'Léa Martin', role: 'apprentice', language: 'en' };
  const form = { title: 'First month', kind: 'integration', place: 'company', skillIds: [], version: 1 };
  const untouched = { state: 'todo', answers: {}, handedIn: [], timeline: [], withdrawn: false, rev: 1 };
  const unsigned = { submittedBy: null, validatedBy: null, validatedAt: null, updatedAt: createdAt };
  const assigned = { enrollmentId, templateId, templateVersion: 1, dueDate: '2026-10-01' };
  const asked = questions.map((question) => ({ options: [], respondent: 'apprentice', ...question }));
  return new Booklets({
    organization: { id: orgId, name: 'Riverside', timeZone: 'Europe/Paris' },
    users: [
      { id: userId, orgId, ...person, status: 'active', createdAt, remindersEnabled: true, deleted: false },
    ],
    cohorts: [
      { id: cohortId, name: 'Bakery', startDate: '2026-09-01', endDate: '2027-08-31', closed: false },
    ],
    enrollments: [
      { id: enrollmentId, cohortId, apprenticeId: userId, tutorIds: [], referentIds: [], endedOn: null },
    ],
    frameworks: [],
    templates: [{ id: templateId, ...form, questions: asked }],
    activities: [{ id: activityId, ...assigned, ...untouched, ...unsigned }],
  });
}

/** Jest's presets have no network, so requests go straight to the in-memory server's booklets. */
function serve(booklets, user) {
  const routes = {
    '/sync': ({ params }) => booklets.pull(user, params.since),
    '/changes'({ data }) {
      const body = JSON.parse(data);
      return {
        results: booklets.push(
          { userId: user.id, role: user.role, deviceId: body.deviceId },
          checkChanges(body),
        ),
      };
    },
    '/files'({ data }) {
      const [[fileId], [activityId], [file]] = ['id', 'activityId', 'file'].map((name) => data.getAll(name));
      booklets.photos.set(fileId, { activityId, content: new File(file.uri).textSync() });
      return { fileId };
    },
  };
  axios.defaults.adapter = async (config) => {
    if (!network.isConnected) throw new AxiosError('Network Error');
    return { status: 200, config, data: JSON.stringify(routes[config.url](config)) };
  };
}

/** Leaves an apprentice signed in on a fresh phone, with one activity. Returns the server's side. */
export async function install(questions) {
  const booklets = bookletWith(questions);
  const [user] = booklets.setup.users;
  serve(booklets, user);
  network.set(true);
  await AsyncStorage.clear();
  const engine = new Engine(nativeDevice.apiUrl, nativeDevice);
  await engine.signIn({ user, accessToken: 'access', refreshToken: 'refresh' });
  await AsyncStorage.setItem('tenon/firstRun', 'false');
  return booklets;
}

export function launch() {
  const App = createApp(nativeDevice);
  return render(<App />);
}
