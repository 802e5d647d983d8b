import createClient from 'openapi-fetch';

import type { ApiClient, ApiClientOptions } from './apiClient';
import type { paths } from './schema';
import { sendRequest } from './sendRequest';

export interface HttpConnection {
  baseUrl: string;
  /** Defaults to the global `fetch`. */
  fetch?(request: Request): Promise<Response>;
}

function createLogoForm(image: Blob): FormData {
  const form = new FormData();
  // The server reads a part as a file only when it has a file name.
  form.append('file', image, 'logo');
  return form;
}

export function createHttpClient(
  connection: HttpConnection,
  { token, language }: ApiClientOptions,
): ApiClient {
  const { GET, POST, PUT, PATCH, DELETE } = createClient<paths>({
    ...connection,
    headers: { 'Accept-Language': language, Authorization: token && `Bearer ${token}` },
  });

  return {
    requestCode: (email) =>
      sendRequest((signal) => POST('/auth/request-code', { body: { email, language }, signal })),
    verifyCode: (email, code) =>
      sendRequest((signal) => POST('/auth/verify', { body: { email, code, language }, signal })),
    signOut: () => sendRequest((signal) => POST('/auth/sign-out', { signal })),

    getAccount: () => sendRequest((signal) => GET('/me', { signal })),
    updateAccount: (body) => sendRequest((signal) => PATCH('/me', { body, signal })),
    deleteAccount: () => sendRequest((signal) => DELETE('/me', { signal })),

    joinOrganization: (code) =>
      sendRequest((signal) => POST('/org/join', { body: { code }, signal })),
    leaveOrganization: () => sendRequest((signal) => POST('/org/leave', { signal })),
    getLogo: () => sendRequest((signal) => GET('/org/logo', { parseAs: 'arrayBuffer', signal })),
    uploadLogo: (image) =>
      sendRequest((signal) =>
        // The generated type of a binary field is `string`, so the serializer supplies the file.
        PUT('/org/logo', {
          body: { file: '' },
          bodySerializer: () => createLogoForm(image),
          signal,
        }),
      ),
    deleteLogo: () => sendRequest((signal) => DELETE('/org/logo', { signal })),

    createSubmission: (body) => sendRequest((signal) => POST('/submissions', { body, signal })),
    listSubmissions: (cursor) =>
      sendRequest((signal) => GET('/submissions', { params: { query: { cursor } }, signal })),
    lookUpSubmissions: (ids) =>
      sendRequest((signal) => POST('/submissions/lookup', { body: { ids }, signal })),
    withdrawSubmission: (id) =>
      sendRequest((signal) => DELETE('/submissions/{id}', { params: { path: { id } }, signal })),

    listReviewQueue: (cursor, limit) =>
      sendRequest((signal) =>
        GET('/review/queue', { params: { query: { cursor, limit } }, signal }),
      ),
    listReviewHistory: (cursor) =>
      sendRequest((signal) => GET('/review/history', { params: { query: { cursor } }, signal })),
    listApprovedHours: ({ start, end }, cursor) =>
      sendRequest((signal) =>
        GET('/review/approved-hours', { params: { query: { start, end, cursor } }, signal }),
      ),
    getReviewSubmission: (id) =>
      sendRequest((signal) => GET('/review/{id}', { params: { path: { id } }, signal })),
    decideSubmission: (id, body) =>
      sendRequest((signal) =>
        POST('/review/{id}/decision', { params: { path: { id } }, body, signal }),
      ),
  };
}
