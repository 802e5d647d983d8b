from dataclasses import dataclass
from datetime import date, timedelta
from io import BytesIO
from uuid import uuid4

from httpx2 import Client
from PIL import Image
from sqlalchemy import update

from app.accounts.models import Account, Role
from app.clock import get_utc_now
from app.organizations.models import Organization, PlanStatus
from app.organizations.service import create_organization
from dev.seed import issue_token

FIRST_MONDAY = date(2027, 1, 4)


def build_submission(week_index=0, **overrides):
    """A week, by default January 4 to 10, 2027, with 8:00 on Monday and 7:45 on Tuesday."""
    start = FIRST_MONDAY + timedelta(weeks=week_index)
    return {
        "id": str(uuid4()),
        "periodStart": str(start),
        "periodEnd": str(start + timedelta(days=6)),
        **build_days({str(start): 480, str(start + timedelta(days=1)): 465}),
        **overrides,
    }


def build_days(minutes_by_date):
    return {
        "days": [{"date": day, "minutes": minutes} for day, minutes in minutes_by_date.items()],
        "totalMinutes": sum(minutes_by_date.values()),
    }


def build_image(image_format="PNG", size=(40, 20), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


@dataclass
class User:
    """A signed-in account and its requests."""

    client: Client
    token: str
    id: str = ""
    email: str = ""

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    def get(self, path, **params):
        return self.request("GET", path, params=params)

    def post(self, path, body=None):
        return self.request("POST", path, json=body)

    def delete(self, path):
        return self.request("DELETE", path)

    def submit_week(self, week_index=0, **overrides):
        response = self.post("/submissions", build_submission(week_index, **overrides))
        assert response.status_code == 201, response.text
        return response.json()

    def approve_submission(self, submission):
        return self.post(f"/review/{submission['id']}/decision", {"decision": "approve"})

    def reject_submission(self, submission, comment="Tuesday ended at noon."):
        body = {"decision": "reject", "comment": comment}
        return self.post(f"/review/{submission['id']}/decision", body)

    def withdraw_submission(self, submission):
        return self.delete(f"/submissions/{submission['id']}")

    def look_up_statuses(self, *submissions):
        response = self.post("/submissions/lookup", {"ids": [item["id"] for item in submissions]})
        return [item["status"] for item in response.json()["items"]]

    def join_organization(self, code):
        return self.post("/org/join", {"code": code})

    def upload_logo(self, content, filename="logo.png"):
        return self.request("PUT", "/org/logo", files={"file": (filename, content, "image/png")})

    def list_items(self, path, **params):
        """Follow `nextCursor` to the last page."""
        page = self.get(path, **params).json()
        if page["nextCursor"] is None:
            return page["items"]
        return page["items"] + self.list_items(path, **{**params, "cursor": page["nextCursor"]})


class Builder:
    def __init__(self, client, session_factory):
        self.client = client
        self.session_factory = session_factory

    def create_organization(self, name):
        with self.session_factory.begin() as session:
            return create_organization(session, name, PlanStatus.ACTIVE, get_utc_now())

    def create_user(self, organization=None, role=Role.MEMBER, name=""):
        account = Account(
            email=f"{uuid4().hex}@example.com",
            display_name=name,
            organization_id=organization.id if organization else None,
            role=role if organization else None,
            created_at=get_utc_now(),
        )
        with self.session_factory.begin() as session:
            session.add(account)
            session.flush()
            return User(self.client, issue_token(session, account), str(account.id), account.email)

    def deactivate_plan(self, organization):
        with self.session_factory.begin() as session:
            session.get_one(Organization, organization.id).plan_status = PlanStatus.INACTIVE

    def set_role(self, user, role):
        with self.session_factory.begin() as session:
            session.execute(update(Account).filter_by(email=user.email).values(role=role))
