/** Stands in for the phone's HTTP client, beneath React Native's own `XMLHttpRequest`. */
import { readFileSync } from 'node:fs';

import { DeviceEventEmitter, Networking, Platform } from 'react-native';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

globalThis.XMLHttpRequest = XMLHttpRequest;

// The app puts a file's address in a form, as phones allow, and the helpers that set a scene its bytes.
globalThis.FormData = class extends FormData {
  files = new PhoneFormData();
  getParts = () => this.files.getParts();

  append(name, value, ...rest) {
    if (value.uri) this.files.append(name, value);
    else super.append(name, value, ...rest);
  }
};

function withFiles(parts) {
  const form = new FormData();
  for (const { fieldName, uri, name, type } of parts) {
    form.append(fieldName, new Blob([readFileSync(uri.replace('file://', ''))], { type }), name);
  }
  return form;
}

/** How each phone reports a request that ran out of time. Android does not flag it as one. */
const timeOut = Platform.select({ ios: ['The request timed out.', true], android: ['timeout'] });
const slowPaths = new Set<string>();

export const timeOutOnce = (path: string) => void slowPaths.add(path);

let requests = 0;

Networking.sendRequest = async (method, _name, url, headers, data, ...rest) => {
  const id = ++requests;
  const onCreated = rest.find((argument) => typeof argument === 'function');
  onCreated(id);
  const emit = (event, ...details) => DeviceEventEmitter.emit(event, [id, ...details]);
  const end = (...failure) => emit('didCompleteNetworkResponse', ...failure);
  if (slowPaths.delete(new URL(url).pathname)) return end(...timeOut);

  try {
    const body = data?.getParts ? withFiles(data.getParts()) : data;
    const answer = await fetch(url, { method, headers, body });
    emit('didReceiveNetworkResponse', answer.status, Object.fromEntries(answer.headers), url);
    emit('didReceiveNetworkData', await answer.text());
    end();
  } catch ({ message }) {
    end(message);
  }
};
