"""A valid request for each route, for the tests that cover every route."""

from tests.builders import build_image, build_submission

SUBMISSION_ID = "6f1f6c0e-3f5b-4c59-9d0a-52a3a8a3c001"

PUBLIC_ROUTES = {
    "GET /health": {},
    "POST /auth/request-code": {"json": {"email": "alex@example.com", "language": "en"}},
    "POST /auth/verify": {
        "json": {"email": "alex@example.com", "code": "123456", "language": "en"}
    },
}
ACCOUNT_ROUTES = {
    "POST /auth/sign-out": {},
    "GET /me": {},
    "PATCH /me": {"json": {"displayName": "Kim", "language": "es"}},
    "DELETE /me": {},
    "POST /org/join": {"json": {"code": "0000-0000"}},
    "POST /org/leave": {},
    "GET /org/logo": {},
    "POST /submissions": {"json": build_submission(id=SUBMISSION_ID, orgId=None)},
    "GET /submissions": {"params": {"limit": 25, "cursor": ""}},
    "POST /submissions/lookup": {"json": {"ids": [SUBMISSION_ID]}},
    "GET /submissions/{id}": {},
    "DELETE /submissions/{id}": {},
}
REVIEWER_ROUTES = {
    "PUT /org/logo": {"files": {"file": ("logo.png", build_image())}},
    "DELETE /org/logo": {},
    "GET /review/queue": {"params": {"limit": 25, "cursor": ""}},
    "GET /review/history": {"params": {"limit": 25, "cursor": ""}},
    "GET /review/approved-hours": {
        "params": {"start": "2027-01-01", "end": "2027-01-31", "limit": 25, "cursor": ""}
    },
    "GET /review/{id}": {},
    "POST /review/{id}/decision": {"json": {"decision": "approve", "comment": "Thanks"}},
}
PROTECTED_ROUTES = ACCOUNT_ROUTES | REVIEWER_ROUTES
ALL_ROUTES = PUBLIC_ROUTES | PROTECTED_ROUTES


def call_route(sender, route, submission_id=SUBMISSION_ID, **overrides):
    method, path = route.split()
    return sender.request(method, path.format(id=submission_id), **ALL_ROUTES[route] | overrides)
