import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

/** The Gulls have won as often as the Hammers, and lead by the point for an overtime loss. */
export const SEASON = {
  fixtures: [
    { externalId: 'g2', date: '2027-01-16', time: '19:30', homeTeam: 'Hammers', awayTeam: 'Owls' },
    {
      externalId: 'g1',
      date: '2027-01-02',
      homeTeam: 'Hammers',
      awayTeam: 'Gulls',
      homeScore: 3,
      awayScore: 2,
      decided: 'overtime',
    },
    { externalId: 'g3', date: '2027-01-17', homeTeam: 'Owls', awayTeam: 'Gulls' },
  ],
  table: [
    { rank: 2, team: 'Hammers', played: 2, won: 1, lost: 1, points: 2 },
    { rank: 1, team: 'Gulls', played: 2, won: 1, lost: 1, points: 3 },
  ],
};

export const sendJson = (value: unknown) => (response: ServerResponse) =>
  void response.end(JSON.stringify(value));

/** A league's server on this machine. Set `answer` to change what it does. */
export async function startHockeySource() {
  const server = createServer((_request, response) => {
    source.asked++;
    source.answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const source = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/league.json?key=hush`,
    asked: 0,
    answer: sendJson(SEASON),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
  return source;
}
