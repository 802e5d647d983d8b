"""Plain-text emails. Users' text appears only in bodies. The Spanish text is model-written."""

from dataclasses import dataclass
from datetime import date, timedelta

from app.language import Language
from app.notifications.mailer import Email
from app.submissions.models import Submission, SubmissionStatus


@dataclass(frozen=True)
class Templates:
    month_names: str
    date: str
    sign_in_subject: str
    sign_in_body: str
    approved_subject: str
    approved_body: str
    rejected_subject: str
    rejected_body: str
    comment: str


TEMPLATES = {
    Language.ENGLISH: Templates(
        month_names="Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec",
        date="{month} {day}, {year}",
        sign_in_subject="Your Jobsite Timesheet sign-in code",
        sign_in_body=(
            "Your sign-in code is {code}\n\n"
            "Enter it in Jobsite Timesheet within {minutes} minutes. It works once.\n"
            "If you didn't ask for it, you can ignore this email.\n"
        ),
        approved_subject="Hours approved: {start} to {end}",
        approved_body="{organization} approved your {hours} hours for {start} to {end}.\n",
        rejected_subject="Hours rejected: {start} to {end}",
        rejected_body=(
            "{organization} rejected your {hours} hours for {start} to {end}.\n"
            "Open Jobsite Timesheet to fix them and submit again.\n"
        ),
        comment="\nThe reviewer wrote:\n{comment}\n",
    ),
    Language.SPANISH: Templates(
        month_names="ene feb mar abr may jun jul ago sep oct nov dic",
        date="{day} {month} {year}",
        sign_in_subject="Tu código para entrar a Jobsite Timesheet",
        sign_in_body=(
            "Tu código para iniciar sesión es {code}\n\n"
            "Escríbelo en Jobsite Timesheet antes de {minutes} minutos. Solo sirve una vez.\n"
            "Si no lo pediste, puedes ignorar este correo.\n"
        ),
        approved_subject="Horas aprobadas: del {start} al {end}",
        approved_body="{organization} aprobó tus {hours} horas del {start} al {end}.\n",
        rejected_subject="Horas rechazadas: del {start} al {end}",
        rejected_body=(
            "{organization} rechazó tus {hours} horas del {start} al {end}.\n"
            "Abre Jobsite Timesheet para corregirlas y enviarlas de nuevo.\n"
        ),
        comment="\nComentario del revisor:\n{comment}\n",
    ),
}


def format_date(value: date, templates: Templates) -> str:
    month_name = templates.month_names.split()[value.month - 1]
    return templates.date.format(day=value.day, month=month_name, year=value.year)


def render_sign_in_email(
    recipient: str, language: Language, code: str, lifetime: timedelta
) -> Email:
    templates = TEMPLATES[language]
    body = templates.sign_in_body.format(code=code, minutes=lifetime // timedelta(minutes=1))
    return Email(recipient, templates.sign_in_subject, body)


def render_decision_email(submission: Submission) -> Email:
    templates = TEMPLATES[submission.account.language]
    if submission.status is SubmissionStatus.APPROVED:
        subject, body = templates.approved_subject, templates.approved_body
    else:
        subject, body = templates.rejected_subject, templates.rejected_body
    if submission.comment:
        body += templates.comment
    hours, minutes = divmod(submission.total_minutes, 60)
    values = {
        "organization": submission.organization.name,
        "hours": f"{hours}:{minutes:02}",
        "start": format_date(submission.period_start, templates),
        "end": format_date(submission.period_end, templates),
        "comment": submission.comment,
    }
    return Email(submission.account.email, subject.format_map(values), body.format_map(values))
