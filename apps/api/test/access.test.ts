import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useArena } from './support/harness';
import { makeNight } from './support/night';
import { buy } from './support/ordering';
import { requestsFor, routesOf, send } from './support/route-table';

const t = useArena();

test('only these routes are open to guests', () => {
  const open = routesOf(t).filter((route) => route.access === 'public');
  expect(open.map((route) => route.name).sort()).toMatchInlineSnapshot(`
    [
      "GET /",
      "GET /account/confirm-email/:secret",
      "GET /account/delete",
      "GET /account/forgot-password",
      "GET /account/reset-password/:secret",
      "GET /api/articles/:id",
      "GET /api/boards/:eventId/:outletId",
      "GET /api/competitions/:id",
      "GET /api/draws/:id",
      "GET /api/draws/:id/record",
      "GET /api/events/:eventId",
      "GET /api/events/:eventId/competitions",
      "GET /api/events/:eventId/home",
      "GET /api/events/:eventId/lightshow",
      "GET /api/events/:eventId/menu",
      "GET /api/events/:eventId/offers",
      "GET /api/events/:eventId/photos",
      "GET /api/events/:eventId/polls",
      "GET /api/exclusives/:id",
      "GET /api/hockey",
      "GET /api/offers/:id",
      "GET /api/openapi.json",
      "GET /api/payments/:id/:secret",
      "GET /api/quizzes/:id",
      "GET /api/quizzes/:id/leaderboard",
      "GET /api/time",
      "GET /api/venues",
      "GET /api/venues/:venueId/discover",
      "GET /api/venues/:venueId/events",
      "GET /api/venues/:venueId/map",
      "GET /api/venues/:venueId/news",
      "GET /app",
      "GET /app/*",
      "GET /board/:eventId/:outletId",
      "GET /c/:id",
      "GET /e/:eventId",
      "GET /e/:eventId/poster",
      "GET /health",
      "GET /media/:id",
      "GET /media/photos/:id",
      "GET /oauth/authorize",
      "GET /oauth/register",
      "GET /pay/:id/:secret",
      "GET /receipt/:id/:secret",
      "GET /screen/quiz/:id",
      "GET /staff",
      "GET /staff/*",
      "POST /account/confirm-email/:secret",
      "POST /account/delete",
      "POST /account/forgot-password",
      "POST /account/reset-password/:secret",
      "POST /api/payments/:id/:secret",
      "POST /api/payments/:id/:secret/cancel",
      "POST /api/payments/:id/:secret/sandbox-challenge",
      "POST /oauth/authorize",
      "POST /oauth/register",
      "POST /oauth/token",
      "POST /webhooks/stripe",
    ]
  `);
});

test("staff routes need a staff role, and the console's need an editor", () => {
  const wrong = routesOf(t).filter(({ url, access }) =>
    /^\/api\/(lanes|staff\/claims)/.test(url)
      ? access !== 'lane'
      : url.startsWith('/api/staff/') && access !== 'editor',
  );
  expect(wrong.map((route) => route.name)).toEqual([]);
});

test('every route turns away everyone below its level', async () => {
  const [visitor, laneStaff] = [await t.person(), await t.person('lane_staff')];
  const strangers = [
    [null, 401],
    ['made-up-token', 401],
  ];
  const turnedAway = {
    public: [],
    signed_in: strangers,
    lane: [...strangers, [visitor.token, 403]],
    editor: [...strangers, [visitor.token, 403], [laneStaff.token, 403]],
  };
  const wrong = [];
  for (const route of routesOf(t)) {
    for (const [token, expected] of turnedAway[route.access]) {
      const { status } = await send(t, route, token);
      if (status !== expected) wrong.push(`${route.name}: ${status}, not ${expected}`);
    }
  }
  expect(wrong).toEqual([]);
});

test("every lane route turns away another lane's staff", async () => {
  const night = await makeNight(t);
  const [order] = (await buy(t, await t.person(), night, [night.drink])).orders;
  const neighbour = await t.person('lane_staff', { outletIds: [night.stall.id] });
  const ids = { eventId: night.event.id, outletId: night.bar.id, orderId: order.id, id: night.drink.id };
  const laneRoutes = routesOf(t).filter(
    (route) => route.access === 'lane' && route.url.includes(':outletId'),
  );
  expect(laneRoutes.length).toBeGreaterThan(3);
  for (const route of laneRoutes) {
    for (const request of requestsFor(route, { idsFor: (field) => [ids[field]], spoil: 0 }, 1, 5)) {
      expect([route.name, (await send(t, route, neighbour.token, request)).status]).toEqual([
        route.name,
        403,
      ]);
    }
  }
});

test("no fan's route reaches another fan's order or checkout, whatever the caller's role", async () => {
  const night = await makeNight(t);
  const checkout = await buy(t, await t.person(), night, [night.drink]);
  const routes = routesOf(t).filter((route) => route.access === 'signed_in' && route.url.includes(':id'));
  const reached = [];
  for (const { token } of [await t.person(), await t.person('lane_staff', { outletIds: [night.stall.id] })]) {
    for (const route of routes) {
      for (const id of [checkout.id, checkout.orders[0].id]) {
        const [request] = requestsFor(
          route,
          { idsFor: (field) => [field === 'id' ? id : randomUUID()], spoil: 0 },
          1,
          1,
        );
        const { status, text } = await send(t, route, token, request);
        if (
          text.includes(checkout.orders[0].collectionCode) ||
          (status < 400 && /orders|checkouts/.test(route.url))
        )
          reached.push(route.name);
      }
    }
  }
  expect(reached).toEqual([]);
});
