import type { Messages } from '../en';

export const submissions: Messages['submissions'] = {
  title: 'Envíos',
  additional: 'Horas adicionales',
  fixPeriod: 'Corregir este periodo',
  openPeriod: 'Abrir este periodo',
  dismiss: 'Descartar',
  showOlder: 'Ver anteriores',
  loadFailed: 'No se cargaron las horas',
  refreshFailed: 'No se pudo actualizar',
  lostMessage:
    'Estas horas no le llegaron a tu empleador. Ya están desbloqueadas para que las envíes de nuevo.',
  removedMessage:
    'Dejaste de ser parte de la organización antes de que revisaran estas horas. Si aún te las deben, avisa a tu empleador.',
  status: {
    waiting: 'Esperando conexión',
    sending: 'Enviando',
    failed: 'No se envió',
    pending: 'Pendiente',
    approved: 'Aprobado',
    rejected: 'Rechazado',
  },
  empty: {
    title: 'Aún no has enviado nada',
    message: 'Abre un periodo y toca Enviar para mandar tus totales diarios.',
    action: 'Abrir periodo de pago',
  },
  signedOut: {
    title: 'Inicia sesión para ver tus envíos',
    message: 'Se guardan con tu cuenta.',
  },
  submit: {
    action: 'Enviar',
    title: 'Enviar horas',
    confirm: 'Enviar %{hours} horas',
    link: 'Vincular registros',
    privacy:
      'Solo estos totales llegan a %{orgName}: sin obras, horarios, notas, tarifas ni ubicaciones. Tus registros se bloquean al enviarlos.',
    notEnded: 'El periodo sigue abierto',
    notEndedBody: 'Termina el %{date}. Lo que falte irá en otro envío.',
    visits: {
      one: 'Hay 1 visita a obra sin registrar',
      other: 'Hay %{count} visitas a obra sin registrar',
    },
    visitsBody: 'Si trabajaste, agrega ese tiempo antes de enviar.',
    excluded: {
      one: 'Queda fuera 1 registro',
      other: 'Quedan fuera %{count} registros',
    },
    excludedBody: 'Los registros en curso o sin confirmar no se envían.',
    additionalBody: 'Se suman a las horas ya aprobadas de este periodo.',
    unlinked: 'Ya hay %{hours} horas aprobadas en estos días',
    unlinkedBody:
      'Se enviaron desde otro teléfono o antes de restaurar. Envía solo si es otro trabajo, o contará dos veces.',
    duplicate: 'Quedan fuera %{hours} horas',
    duplicateBody: 'Esos días ya se enviaron con los mismos totales.',
    identical: 'Estas horas ya se enviaron',
    identicalBody: 'Tus registros se vincularán a ese envío. Nada se envía dos veces.',
    blocked: 'Sin revisar: %{period}',
    blockedBody: 'Retíralo para enviar todas las horas juntas, o envía estas cuando lo revisen.',
    withdrawEarlier: 'Retirar el envío anterior',
  },
  withdraw: {
    action: 'Retirar',
    submission: 'Retirar envío',
    title: '¿Retirar %{period}?',
    message:
      'Tu empleador no verá estas horas hasta que las envíes de nuevo. Tus registros se desbloquean.',
    done: 'Envío retirado',
  },
  period: {
    unsubmitted: '%{hours} sin enviar',
  },
  detached: {
    badge: 'Bloqueado',
    hint: 'Enviado desde una cuenta sin sesión iniciada',
    unsentHint: 'Inicia sesión como %{email}',
    title: 'Bloqueado en este teléfono',
    body: 'Estas horas se enviaron desde una cuenta que no tiene la sesión iniciada. Entra con ella para ver su estado.',
    unlock: 'Desbloquear',
    confirmTitle: '¿Desbloquear %{period}?',
    confirmMessage:
      'Puede que tu empleador ya las tenga, y desbloquearlas no las retira. Pregunta antes de enviarlas de nuevo para que no cuenten dos veces.',
    done: 'Registros desbloqueados',
  },
  notices: {
    rejected: 'Rechazado: %{period}',
    failed: 'No se envió: %{period}',
    fixHint: 'Toca para ver el motivo',
    waiting: {
      one: '1 envío en espera',
      other: '%{count} envíos en espera',
    },
    review: {
      one: '1 envío por revisar',
      other: '%{count} envíos por revisar',
    },
    reviewHint: 'Tu cuadrilla está esperando',
    dismissLabel: 'Descartar: %{title}',
  },
  errors: {
    notMember: 'Únete a una organización antes de enviar horas.',
    noHours: 'Este periodo no tiene horas por enviar.',
    hoursChanged: 'Tus horas acaban de cambiar. Revisa los totales y envía de nuevo.',
    overlap: 'Algunas de estas fechas aún no se revisan. Retira primero ese envío.',
  },
};
