import type { Messages } from '../en';

export const permissions: Messages['permissions'] = {
  title: 'Permisos',
  remindersOff: 'Recordatorios apagados',
  fix: 'Activar',
  statusUnavailable:
    'Tu teléfono no indicó qué permisos tiene la app. Aún puedes marcar entrada y salida.',
  openSettings: 'Abrir ajustes del teléfono',
  summary: {
    readyTitle: 'Recordatorios listos',
    readyBody: 'Tu teléfono permite todo lo que necesitan.',
    blockedBody: {
      one: 'Falta cambiar 1 ajuste. Aún puedes marcar entrada y salida.',
      other: 'Falta cambiar %{count} ajustes. Aún puedes marcar entrada y salida.',
    },
    noSitesTitle: 'Ninguna obra tiene recordatorios',
    noSitesBody: 'Tu teléfono está listo. Agrega una obra o activa "Avisarme aquí" en una.',
  },
  checklist: {
    title: 'Lo que necesitan los recordatorios',
    on: 'Sí',
    off: 'No',
    pending: 'Aún no',
  },
  problems: {
    locationOff: {
      title: 'Ubicación del teléfono',
      summary: 'Activa la ubicación del teléfono',
      detail:
        'La ubicación está apagada en todo el teléfono. En iPhone está en Privacidad y seguridad.',
    },
    locationNotAlways: {
      title: 'Ubicación: Siempre',
      summary: 'Cambia la ubicación a Siempre',
      detail:
        'Los recordatorios llegan con la app cerrada. En Ubicación, elige "Siempre" o "Permitir todo el tiempo".',
    },
    locationApproximate: {
      title: 'Ubicación precisa',
      summary: 'Activa la ubicación precisa',
      detail:
        'Una ubicación aproximada no basta para encontrar una obra. En Ubicación, activa "Precisa".',
    },
    notificationsOff: {
      title: 'Notificaciones',
      summary: 'Permite las notificaciones',
      detail: 'Un recordatorio es una notificación con un botón para confirmar.',
    },
  },
  explainer: {
    title: 'Activar recordatorios',
    disclosure:
      'Jobsite Timesheet usa tu ubicación para recordarte marcar entrada y salida en tus obras, incluso cuando la app está cerrada o no está en uso.',
    locationTitle: 'Permite la ubicación',
    locationBody: 'Deja activada "Precisa"',
    alwaysTitle: 'Luego elige Siempre',
    alwaysBody: 'O "Permitir todo el tiempo"',
    notificationsTitle: 'Permite las notificaciones',
    notificationsBody: 'Un toque registra la hora',
    privacy: 'Tu ubicación se queda en este teléfono.\nNo se guarda tu recorrido.',
    accept: 'Continuar',
    decline: 'Ahora no',
    enabled: 'Recordatorios activados',
  },
  readingErrors: {
    locationOff: 'La ubicación de tu teléfono está apagada. Actívala e intenta de nuevo.',
    locationDenied: 'La app no tiene acceso a tu ubicación. Permítelo e intenta de nuevo.',
    locationApproximate:
      'Tu teléfono solo le da a esta app una ubicación aproximada. Activa "Precisa" e intenta de nuevo.',
    noPosition: 'Tu teléfono no encontró su ubicación. Sal a un lugar abierto e intenta de nuevo.',
    noNetwork: 'Tu teléfono no está en una red Wi-Fi o no comparte su nombre. Puedes escribirlo.',
  },
  test: {
    send: 'Probar un recordatorio',
    sent: 'Recordatorio de prueba enviado',
    notificationsOff: 'Primero permite las notificaciones y luego repite la prueba.',
  },
  events: {
    title: 'Llegadas y salidas recientes',
    empty: 'Nada todavía',
    emptyBody: 'Aquí verás tu próxima visita a una obra.',
    enter: 'Llegaste',
    exit: 'Saliste',
    wifi: 'Conexión Wi-Fi',
    before: 'antes de %{time}',
    footnote: 'Solo se guardan la obra y la hora, por %{dayCount} días.',
  },
  tips: {
    title: 'Para recordatorios confiables',
    forceQuitTitle: 'No fuerces el cierre de la app',
    forceQuitBody: 'Si la cierras deslizándola, los recordatorios pueden parar hasta que la abras.',
    batteryTitle: 'Revisa el ahorro de batería',
    batteryBody: 'El ahorro de energía y No molestar pueden retrasar u ocultar un recordatorio.',
    delayTitle: 'Dale unos minutos',
    delayBody: 'El teléfono puede tardar o no notar una visita. Siempre puedes cambiar la hora.',
  },
};
