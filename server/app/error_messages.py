"""The text that the app shows for each error code. The Spanish text is model-written."""

from app.errors import ErrorCode
from app.language import Language

ENGLISH_MESSAGES = {
    ErrorCode.INVALID_CODE: "That code isn't right. Check the latest email and try again.",
    ErrorCode.CODE_EXPIRED: "That code no longer works. Ask for a new one.",
    ErrorCode.UNAUTHENTICATED: "Sign in again to continue.",
    ErrorCode.MEMBERSHIP_REQUIRED: "Join an organization first.",
    ErrorCode.REVIEWER_REQUIRED: "Only a reviewer can do this.",
    ErrorCode.PLAN_INACTIVE: "This organization's plan isn't active. Ask your employer.",
    ErrorCode.SELF_REVIEW_FORBIDDEN: "Another reviewer has to review your own hours.",
    ErrorCode.NOT_FOUND: "That couldn't be found.",
    ErrorCode.JOIN_CODE_NOT_FOUND: "Code not found",
    ErrorCode.SUBMISSION_NOT_FOUND: "This submission wasn't found. It may have been withdrawn.",
    ErrorCode.LOGO_NOT_FOUND: "This organization has no logo.",
    ErrorCode.METHOD_NOT_ALLOWED: "That action isn't supported.",
    ErrorCode.ALREADY_IN_ORGANIZATION: "Leave your current organization before joining another.",
    ErrorCode.ORGANIZATION_CHANGED: "These hours were meant for an organization you have left.",
    ErrorCode.SUBMISSION_ID_CONFLICT: "This conflicts with an earlier submission. Submit it again.",
    ErrorCode.SUBMISSION_WITHDRAWN: "This submission was withdrawn.",
    ErrorCode.PERIOD_OVERLAP: (
        "Some of these dates are already waiting for review. Withdraw that submission first."
    ),
    ErrorCode.ALREADY_DECIDED: "This submission has already been reviewed.",
    ErrorCode.BODY_TOO_LARGE: "That's too large to send.",
    ErrorCode.INVALID_REQUEST: "Some of that isn't valid. Check it and try again.",
    ErrorCode.INVALID_IMAGE: "Choose a PNG or JPEG image of up to 1 MB and 16 megapixels.",
    ErrorCode.RATE_LIMITED: "Too many tries. Wait a while, then try again.",
    ErrorCode.INTERNAL_ERROR: "Something went wrong on our side. Try again.",
    ErrorCode.SERVICE_UNAVAILABLE: "The service isn't available right now. Try again shortly.",
}

SPANISH_MESSAGES = {
    ErrorCode.INVALID_CODE: "El código no es correcto. Revisa el último correo e intenta de nuevo.",
    ErrorCode.CODE_EXPIRED: "Ese código ya no sirve. Pide uno nuevo.",
    ErrorCode.UNAUTHENTICATED: "Vuelve a iniciar sesión para continuar.",
    ErrorCode.MEMBERSHIP_REQUIRED: "Primero únete a una organización.",
    ErrorCode.REVIEWER_REQUIRED: "Solo un revisor puede hacer esto.",
    ErrorCode.PLAN_INACTIVE: "El plan de esta organización no está activo. Avisa a tu empleador.",
    ErrorCode.SELF_REVIEW_FORBIDDEN: "Otro revisor tiene que revisar tus propias horas.",
    ErrorCode.NOT_FOUND: "No se encontró.",
    ErrorCode.JOIN_CODE_NOT_FOUND: "Código no encontrado",
    ErrorCode.SUBMISSION_NOT_FOUND: "No se encontró este envío. Puede que se haya retirado.",
    ErrorCode.LOGO_NOT_FOUND: "Esta organización no tiene logo.",
    ErrorCode.METHOD_NOT_ALLOWED: "Esa acción no está disponible.",
    ErrorCode.ALREADY_IN_ORGANIZATION: "Sal de tu organización actual antes de unirte a otra.",
    ErrorCode.ORGANIZATION_CHANGED: "Estas horas eran para una organización de la que ya saliste.",
    ErrorCode.SUBMISSION_ID_CONFLICT: "Hay un conflicto con un envío anterior. Envíalo de nuevo.",
    ErrorCode.SUBMISSION_WITHDRAWN: "Este envío se retiró.",
    ErrorCode.PERIOD_OVERLAP: (
        "Algunas de estas fechas ya están pendientes de revisión. Retira primero ese envío."
    ),
    ErrorCode.ALREADY_DECIDED: "Este envío ya se revisó.",
    ErrorCode.BODY_TOO_LARGE: "Es demasiado grande para enviarlo.",
    ErrorCode.INVALID_REQUEST: "Algún dato no es válido. Revísalo e intenta de nuevo.",
    ErrorCode.INVALID_IMAGE: "Elige una imagen PNG o JPEG de hasta 1 MB y 16 megapíxeles.",
    ErrorCode.RATE_LIMITED: "Demasiados intentos. Espera un rato e intenta de nuevo.",
    ErrorCode.INTERNAL_ERROR: "Algo falló de nuestro lado. Intenta de nuevo.",
    ErrorCode.SERVICE_UNAVAILABLE: "El servicio no está disponible ahora. Intenta en un momento.",
}

ERROR_MESSAGES = {Language.ENGLISH: ENGLISH_MESSAGES, Language.SPANISH: SPANISH_MESSAGES}
