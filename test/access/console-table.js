/** The status that an operator gets from each console route. No other caller reaches one. */
export const CONSOLE_TABLE = `
call                                            stage    operator
POST /console/api/sign-out                      -        204
GET /map                                        -        200
`;
