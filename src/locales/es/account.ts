import type { Messages } from '../en';

export const account: Messages['account'] = {
  title: 'Cuenta',
  sectionTitle: 'Cuadrilla',
  signedOut: 'Sin sesión',
  unavailable: {
    label: 'No disponible',
    title: 'Las cuadrillas no están disponibles',
    message:
      'Esta versión de la app no está conectada a un servidor de cuadrillas. Puedes registrar tus horas como siempre.',
  },
  signIn: {
    action: 'Iniciar sesión',
    title: 'Únete a tu cuadrilla',
    message: 'Inicia sesión con un código que te enviaremos por correo.',
    expiredTitle: 'Se cerró tu sesión',
    expiredMessage: 'Vuelve a iniciar sesión para enviar horas y ver las respuestas.',
    email: 'Correo',
    sendCode: 'Enviarme un código',
    footnote: 'Solo necesitas una cuenta para enviar horas a un empleador.',
  },
  code: {
    title: 'Revisa tu correo',
    message: 'Enviamos un código a %{email}. Sirve por 10 minutos.',
    label: 'Código de 6 dígitos',
    resend: 'Enviar otro código',
    resendIn: 'Enviar otro código en %{seconds} s',
    resent: 'Enviamos otro código',
    changeEmail: 'Usar otro correo',
  },
  name: {
    title: '¿Cómo te llamas?',
    message: 'Tu empleador verá tu nombre junto a tus horas.',
    label: 'Tu nombre',
    continue: 'Continuar',
    change: 'Cambiar nombre',
    saved: 'Nombre guardado',
  },
  join: {
    title: 'Organización',
    heading: 'Escribe tu código',
    message: 'Pídeselo a tu empleador. Tiene 8\u00A0letras y números.',
    label: 'Código de cuadrilla',
    action: 'Unirme',
    footnote:
      'Tu empleador ve tu nombre, tu correo y los totales diarios que envías. Nunca tus obras ni tu ubicación.',
    promptTitle: 'Únete a tu cuadrilla',
    promptMessage: 'Escribe el código de tu empleador para enviarle tus horas.',
    promptAction: 'Escribir código',
    joinedTitle: 'Te uniste a %{orgName}',
    reviewerMessage:
      'Eres revisor. El código de tu cuadrilla y los envíos por revisar están en Ajustes.',
    joinedMessage: 'Cuando termine un periodo de pago, ábrelo y toca Enviar.',
  },
  organization: {
    title: 'Organización',
    logo: 'Logo de %{orgName}',
    privacy: 'Solo ve tus totales diarios',
    member: 'Miembro de la cuadrilla',
    reviewer: 'Revisor',
    inactiveTitle: 'Plan del empleador inactivo',
    inactiveMessage: 'No se pueden enviar ni revisar horas hasta que se renueve.',
  },
  leave: {
    action: 'Salir de la organización',
    title: '¿Salir de %{orgName}?',
    message:
      'Las horas sin revisar se retiran y se desbloquean. La organización conserva las que ya revisó. Necesitarás un código para volver a unirte.',
    confirm: 'Salir',
    done: 'Saliste de %{orgName}',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Tus registros se quedan en este teléfono. Los enviados siguen bloqueados.',
    unsentMessage: {
      one: 'Hay 1 envío en espera. Se queda en este teléfono hasta que vuelvas a iniciar sesión.',
      other:
        'Hay %{count} envíos en espera. Se quedan en este teléfono hasta que vuelvas a iniciar sesión.',
    },
    done: 'Sesión cerrada',
  },
  delete: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message:
      'Se eliminan para siempre %{email} y todos tus envíos, incluso las horas aprobadas que quizá aún no te pagan. Tus registros se quedan en este teléfono y se desbloquean.',
    done: 'Cuenta eliminada',
  },
  errors: {
    email: 'Escribe un correo como nombre@ejemplo.com.',
    signInCode: 'Escribe los 6 dígitos del correo.',
    nameRequired: 'Escribe tu nombre.',
    nameTooLong: 'Usa 60 caracteres o menos.',
    joinCode: 'El código de cuadrilla tiene 8 letras y números.',
    timeout: 'El servidor tardó demasiado en responder. Inténtalo de nuevo.',
    unreachable: 'No se pudo conectar. Revisa tu internet e inténtalo de nuevo.',
    unauthenticated: 'Vuelve a iniciar sesión para continuar.',
  },
};
