import { normalizeBodyInitAsync } from 'expo/src/winter/fetch/RequestUtils';
import PhoneFormData from 'react-native/Libraries/Network/FormData';

const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');

// Bodies are encoded by Expo's own fetch, which takes less than a browser's. Node only carries them.
async function fetch(url, { body, headers, ...options } = {}) {
  const encoded = await normalizeBodyInitAsync(body);
  const response = await outside.fetch(url, {
    ...options,
    body: encoded.body,
    headers: { ...headers, ...Object.fromEntries(encoded.overriddenHeaders ?? []) },
  });
  // Objects parsed outside the sandbox would not count as plain ones inside it.
  return Object.assign(response, { json: async () => JSON.parse(await response.text()) });
}

Object.assign(globalThis, {
  fetch,
  FormData: installFormDataPatch(PhoneFormData),
  WebSocket: outside.WebSocket,
});
