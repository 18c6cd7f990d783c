/** The status that an operator gets from each console route. No other caller reaches one. */
export const CONSOLE_TABLE = `
call                                            stage    operator
POST /console/api/sign-out                      -        204
GET /map                                        -        200
GET /console/api/queue                          -        200
GET /console/api/today                          -        200
GET /console/api/activity                       -        200

GET /console/api/jobs                           -        200
GET /console/api/jobs/:id                       open     200
GET /console/api/photos/:key                    open     200
GET /console/api/photos/:key (chat)             en_route 404
POST /console/api/jobs/:id/chat                 assigned 200
POST /console/api/jobs/:id/cancel               assigned 204
POST /console/api/jobs/:id/complete             assigned 204
POST /console/api/jobs/:id/refund               paid     204
POST /console/api/jobs/:id/resolve              disputed 204
POST /console/api/jobs/:id/waive                unpaid   204

GET /console/api/accounts                       -        200
GET /console/api/accounts/:id                   open     200
GET /console/api/accounts/:id/ratings           open     200
GET /console/api/accounts/:id/insurance-photo   applied  200
POST /console/api/accounts/:id/verify           applied  204
POST /console/api/accounts/:id/reject           applied  204
POST /console/api/accounts/:id/suspend          applied  204
POST /console/api/accounts/:id/unsuspend        applied  204
POST /console/api/accounts/:id/waive            applied  409
POST /console/api/ratings/:id/remove            reported 204
POST /console/api/ratings/:id/remove-comment    reported 204
POST /console/api/reports/:id/close             reported 204

GET /console/api/money                          -        200
POST /console/api/audit                         -        204
POST /console/api/findings/:id/resolve          -        404
`;
