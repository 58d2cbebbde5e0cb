import { createServer } from 'node:http';

export const ics = (...lines) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines.flat(), 'END:VCALENDAR', ''].join('\r\n');

export const event = (uid, ...lines) => [
  'BEGIN:VEVENT',
  `UID:${uid}`,
  'SUMMARY:Dentist',
  ...lines,
  'END:VEVENT',
];

/** A calendar's web server on loopback. Set `answer` to change what it says. */
export async function calendarHost(answer, host = '127.0.0.1') {
  const served = { answer, requests: 0 };
  const server = createServer((_, response) => {
    served.requests++;
    const { status = 200, headers, body } = served.answer;
    response.writeHead(status, headers).end(body);
  });
  await new Promise((resolve) => server.listen(0, host, resolve));
  const address = `http://${host}:${server.address().port}/secret-path.ics`;
  return Object.assign(served, { address, stop: () => server.close().closeAllConnections() });
}
