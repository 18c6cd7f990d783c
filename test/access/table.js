import { CONSOLE_TABLE } from "./console-table.js";

/**
 * The status that each kind of caller gets, with the owner's request at a given stage.
 *
 *   nobody    has no token                  winner    quotes, and is assigned the job
 *   newcomer  has not chosen a role         loser     quotes, and is not
 *   owner     is the request's trucker      far       is a provider out of range
 *   other     is another trucker            deleted   holds the token of a deleted account
 *
 * The last two columns are about a request that has a payment link, and that its payer books:
 *
 *   link      holds the link's token        payer     holds the payer's token
 */
const TABLE = `
call                                   stage    nobody newcomer owner other winner loser far deleted link payer
GET /health                            -        204    204      204   204   204    204   204 204     204  204
GET /ready                             -        204    204      204   204   204    204   204 204     204  204
GET /config                            -        200    200      200   200   200    200   200 200     200  200
GET /service-types                     -        200    200      200   200   200    200   200 200     200  200
GET /accounts/:id/deletion             -        200    200      200   200   200    200   200 200     200  200
POST /auth/sign-in                     -        202    202      202   202   202    202   202 202     202  202
POST /auth/sign-in (email)             -        202    202      202   202   202    202   202 202     202  202
POST /console/api/sign-in              -        202    202      202   202   202    202   202 202     202  202

POST /auth/sign-out                    -        401    204      204   204   204    204   204 401     403  403
POST /auth/sign-out-others             -        401    204      204   204   204    204   204 401     403  403
GET /me/sessions                       -        401    200      200   200   200    200   200 401     403  403
GET /me                                -        401    200      200   200   200    200   200 401     403  403
PUT /me/profile (trucker)              -        401    200      200   200   409    409   409 401     403  403
PUT /me/profile (provider)             -        401    200      409   409   200    200   200 401     403  403
PATCH /me/profile (trucker)            -        401    403      200   200   409    409   409 401     403  403
PATCH /me/profile (provider)           -        401    403      409   409   200    200   200 401     403  403
PUT /me/availability                   -        401    403      403   403   200    200   200 401     403  403
PUT /me/alerts                         -        401    403      200   200   200    200   200 401     403  403
PUT /me/push-token                     -        401    204      204   204   204    204   204 401     403  403
GET /me/deletion                       -        401    200      200   200   200    200   200 401     403  403
DELETE /me                             assigned 401    204      409   204   409    204   204 401     403  403

GET /me/verification                   -        401    403      403   403   200    200   200 401     403  403
POST /me/verification                  -        401    403      403   403   200    200   200 401     403  403
GET /me/verification/photo             -        401    403      403   403   404    404   404 401     403  403
POST /reports (request)                quoted   401    403      409   404   204    204   404 401     403  403
POST /reports (chat)                   assigned 401    403      204   404   204    404   404 401     403  403
POST /blocks (request)                 quoted   401    403      409   404   204    204   404 401     403  403
POST /blocks (chat)                    assigned 401    403      204   404   204    404   404 401     403  403
GET /blocks                            -        401    403      200   200   200    200   200 401     403  403
DELETE /blocks/:id                     -        401    403      204   204   204    204   204 401     403  403

POST /geocode                          -        401    200      200   200   200    200   200 401     403  403
GET /reverse                           -        401    200      200   200   200    200   200 401     403  403
GET /time-zone                         -        401    403      200   200   403    403   403 401     403  403
GET /coverage                          -        401    403      200   200   403    403   403 401     403  403

POST /requests (tow)                   -        401    403      201   201   403    403   403 401     403  403
POST /requests (tire)                  -        401    403      201   201   403    403   403 401     403  403
POST /requests (repair)                -        401    403      201   201   403    403   403 401     403  403
GET /requests                          -        401    403      200   200   200    200   200 401     403  403
GET /requests/:id                      quoted   401    403      200   404   200    200   404 401     200  200
GET /requests/:id                      assigned 401    403      200   404   200    404   404 401     404  200
GET /leads                             -        401    403      403   403   200    200   200 401     403  403

POST /requests/:id/photos              quoted   401    403      201   404   404    404   404 401     403  403
POST /requests/:id/photos (copy)       quoted   401    403      201   404   404    404   404 401     403  403
POST /requests/:id/photos (chat)       assigned 401    403      201   404   201    404   404 401     403  403
POST /requests/:id/photos (final)      assigned 401    403      403   404   201    404   404 401     403  403
DELETE /requests/:id/photos/completion assigned 401    403      403   403   204    404   404 401     403  403
GET /photos/:key                       quoted   401    403      200   404   200    200   404 401     200  200
GET /photos/:key                       assigned 401    403      200   404   200    404   404 401     404  200
GET /photos/:key (chat)                en_route 401    403      200   404   200    404   404 401     404  404

POST /requests/:id/quotes              open     401    403      403   403   201    201   404 401     403  403
POST /requests/:id/quotes              assigned 401    403      403   403   409    409   404 401     403  403
POST /requests/:id/inquiries           open     401    403      403   403   201    201   404 401     403  403
POST /requests/:id/inquiries           assigned 401    403      403   403   409    409   404 401     403  403
POST /inquiries/:id/answer             quoted   401    403      200   404   403    403   403 401     403  403
PATCH /requests/:id                    open     401    403      200   404   403    403   403 401     403  403
PATCH /requests/:id                    assigned 401    403      409   404   403    403   403 401     403  403
POST /requests/:id/pass                open     401    403      403   403   204    204   404 401     403  403
DELETE /requests/:id/pass              open     401    403      403   403   204    204   404 401     403  403
POST /quotes/:id/withdraw              quoted   401    403      403   403   200    404   404 401     403  403
GET /quote-defaults                    -        401    403      403   403   200    200   200 401     403  403
GET /providers/:id/comments            open     401    403      200   200   200    200   200 401     403  403

POST /requests/:id/accept              quoted   401    403      200   404   403    403   403 401     403  200
POST /requests/:id/status              quoted   401    403      403   403   404    404   404 401     403  403
POST /requests/:id/status              assigned 401    403      403   403   200    404   404 401     403  403
POST /requests/:id/cancel              quoted   401    403      200   404   404    404   404 401     403  403
POST /requests/:id/cancel              en_route 401    403      200   404   403    404   404 401     403  403
POST /requests/:id/cancel (back out)   en_route 401    403      403   404   200    404   404 401     403  403
POST /requests/:id/cancel (truck gone) on_site  401    403      403   404   200    404   404 401     403  403
POST /requests/:id/position            en_route 401    403      403   403   204    404   404 401     403  403
POST /requests/:id/eta                 en_route 401    403      403   403   200    404   404 401     403  403
POST /requests/:id/arrival             on_site  401    403      200   404   403    403   403 401     403  403
POST /requests/:id/extras              on_site  401    403      403   403   201    404   404 401     403  403
POST /extras/:id/approve               on_site  401    403      200   404   403    403   403 401     403  200
POST /extras/:id/decline               on_site  401    403      200   404   403    403   403 401     403  200
POST /requests/:id/rating              paid     401    403      201   404   403    403   403 401     403  403

POST /payments/authorize               quoted   401    403      200   404   403    403   403 401     403  200
POST /requests/:id/hold                assigned 401    403      200   404   403    403   403 401     403  200
POST /payments/void                    assigned 401    403      200   404   403    403   403 401     403  403
POST /payments/capture                 paid     401    403      200   404   200    404   404 401     403  200
GET /payment-methods                   -        401    403      200   200   403    403   403 401     403  200
POST /payment-methods                  -        401    403      201   201   403    403   403 401     403  201
POST /payment-methods/entry            -        401    403      200   200   403    403   403 401     403  200
POST /payment-methods/hosted-entry     -        401    403      200   200   403    403   403 401     403  200
GET /payments/return                   -        200    200      200   200   200    200   200 200     200  200
POST /payment-methods/:id/select       open     401    403      200   404   403    403   403 401     403  404
DELETE /payment-methods/:id            open     401    403      204   404   403    403   403 401     403  404
POST /requests/:id/payment-link        open     401    403      200   404   403    403   403 401     403  403
POST /requests/:id/payment-link        assigned 401    403      409   404   403    403   403 401     403  403
DELETE /requests/:id/payment-link      open     401    403      204   404   403    403   403 401     403  403
GET /payment-link                      -        401    403      403   403   403    403   403 401     200  200
POST /requests/:id/payers              open     401    403      403   403   403    403   403 401     201  403
POST /requests/:id/payers              assigned 401    403      403   403   403    403   403 401     409  403

GET /requests/:id/receipt              paid     401    403      200   404   200    404   404 401     403  200
GET /requests/:id/receipt.json         paid     401    403      200   404   200    404   404 401     403  200
PUT /requests/:id/billing              paid     401    403      200   404   403    403   403 401     403  200
GET /me/invoice-details                -        401    403      403   403   200    200   200 401     403  403
PUT /me/invoice-details                -        401    403      403   403   200    200   200 401     403  403
POST /requests/:id/refunds             paid     401    403      403   403   201    404   404 401     403  403
POST /requests/:id/disputes            paid     401    403      201   404   403    403   403 401     403  201
POST /disputes/:id/response            disputed 401    403      403   403   200    404   404 401     403  403
POST /disputes/:id/withdraw            disputed 401    403      200   404   403    403   403 401     403  403
GET /earnings                          -        401    403      403   403   200    200   200 401     403  403
GET /earnings.csv                      -        401    403      403   403   200    200   200 401     403  403
GET /payouts                           -        401    403      403   403   200    200   200 401     403  403
POST /payouts/setup                    -        401    403      403   403   200    200   200 401     403  403

GET /requests/:id/outcome              assigned 401    403      403   403   200    200   404 401     403  403
GET /notifications                     -        401    403      200   200   200    200   200 401     403  403
POST /notifications/read               -        401    403      204   204   204    204   204 401     403  403
GET /requests/:id/messages             quoted   401    403      200   404   404    404   404 401     403  403
GET /requests/:id/messages             assigned 401    403      200   404   200    404   404 401     403  403
POST /requests/:id/messages/read       assigned 401    403      204   404   204    404   404 401     403  403
SOCKET join                            quoted   401    404      200   404   404    404   404 401     403  403
SOCKET join                            assigned 401    404      200   404   200    404   404 401     403  403
SOCKET message                         quoted   401    404      409   404   404    404   404 401     403  403
SOCKET message                         assigned 401    404      200   404   200    404   404 401     403  403
SOCKET message (image)                 en_route 401    404      200   404   422    404   404 401     403  403
`;

function parseTable(table) {
  const [heading, ...lines] = table.split("\n").filter(Boolean);
  const callers = heading.split(/ +/).slice(2);
  return lines.map((line) => {
    const cells = line.split(/ +/);
    const [stage, ...statuses] = cells.splice(-1 - callers.length);
    return {
      call: cells.join(" "),
      stage: stage === "-" ? null : stage,
      statuses: Object.fromEntries(callers.map((name, index) => [name, Number(statuses[index])])),
    };
  });
}

const appRows = parseTable(TABLE).map(({ statuses: { link, payer, ...statuses }, ...row }) => ({
  ...row,
  statuses,
  tokenStatuses: { link, payer },
}));
// The row of a route that admits every valid token shows which callers have none.
const { statuses: accountStatuses } = appRows.find(({ call }) => call === "GET /me");
const APP_CALLERS_REFUSED = Object.fromEntries(
  Object.entries(accountStatuses).map(([name, status]) => [name, status === 401 ? 401 : 403]),
);

/** An operator gets 403 from every app route that needs a token. */
const getOperatorStatus = ({ nobody }) => (nobody === 401 ? 403 : nobody);

const addStatuses = (row, statuses) => ({ ...row, statuses: { ...row.statuses, ...statuses } });

/** Each is `{ call, stage, statuses }`, with no `stage` where the call needs no request. */
export const ROWS = [
  ...appRows.map((row) => addStatuses(row, { operator: getOperatorStatus(row.statuses) })),
  ...parseTable(CONSOLE_TABLE).map((row) => addStatuses(row, APP_CALLERS_REFUSED)),
];

/** As `ROWS`, for the tokens of a payment link. Of the console's routes they reach only the map. */
export const PAYMENT_TOKEN_ROWS = ROWS.map(({ call, stage, tokenStatuses }) => {
  const consoleStatus = call === "GET /map" ? 200 : 403;
  return { call, stage, statuses: tokenStatuses ?? { link: consoleStatus, payer: consoleStatus } };
});
