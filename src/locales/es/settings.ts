import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  sections: { hours: 'Horas', pay: 'Pago', phone: 'Este teléfono', data: 'Tus datos' },
  rounding: 'Redondeo',
  payPeriod: 'Periodo de pago',
  branding: 'Datos del negocio',
  subscriptionActive: 'Activo',
  permissions: 'Permisos',
  permissionsOk: 'Todo listo',
  permissionsToFix: '%{count} por corregir',
  appearance: { title: 'Apariencia', system: 'Automática', light: 'Clara', dark: 'Oscura' },
  language: { title: 'Idioma', system: 'Automático', en: 'English', es: 'Español' },
  version: 'Jobsite Timesheet %{version}',
  deleteData: {
    action: 'Eliminar todos los datos locales',
    title: '¿Eliminar todo lo de este teléfono?',
    message:
      'Se borrarán tus obras, registros, agenda, historial de facturas y ajustes, y las horas que aún no se han enviado. Se cerrará tu sesión. No se puede deshacer: guarda antes una copia por si los necesitas.',
    confirm: 'Eliminar todo',
    done: 'Se eliminaron todos los datos locales',
    incomplete:
      'No se pudo eliminar todo. Puede que tu teléfono no tenga espacio: libera un poco e inténtalo de nuevo.',
  },
  privacy: {
    title: 'Privacidad',
    heading: 'Tus horas son tuyas',
    intro: 'Qué guarda la app, dónde lo guarda y quién puede verlo.',
    local: {
      title: 'Tus datos se quedan en este teléfono',
      body: 'Las obras, horas, notas y tarifas solo salen de él cuando compartes una copia o una exportación, o envías horas a tu empleador. En un iPhone, tu copia de seguridad de iCloud o de la computadora los incluye. La copia automática de Android no.',
    },
    location: {
      title: 'Sin historial de ubicaciones',
      body: 'Tu teléfono avisa a la app cuando llegas a una obra guardada o sales de ella. La app conserva la obra y la hora durante 45 días, o más si un turno en curso los necesita. Las únicas posiciones que guarda son los puntos de tus obras.',
    },
    map: {
      title: 'El mapa',
      body: 'Cuando editas una obra, el proveedor de mapas de tu teléfono, Apple o Google, carga el mapa de la zona que ves.',
    },
    crew: {
      title: 'Tu empleador ve totales por día',
      body: 'Solo necesitas una cuenta para unirte a una cuadrilla. El servidor guarda tu correo, nombre e idioma, y el total de cada día que envías. Nunca recibe obras, horarios, notas, tarifas ni ubicaciones.',
    },
    tracking: {
      title: 'Sin anuncios ni rastreadores',
      body: 'La app no tiene publicidad ni analítica. App Store o Google Play procesa los pagos de Pro, y la app nunca ve tu tarjeta.',
    },
    deletion: {
      title: 'Elimínalo cuando quieras',
      body: 'En Ajustes, Eliminar cuenta borra tu cuenta y tus envíos del servidor, y Eliminar todos los datos locales borra lo que hay en este teléfono.',
    },
  },
};
