import type { Messages } from '../en';

export const backup: Messages['backup'] = {
  title: 'Copia de seguridad',
  heading: 'Guarda una copia de tus horas',
  intro:
    'Tus horas se guardan en este teléfono. Ten una copia en un lugar seguro por si lo pierdes o lo cambias.',
  emptyTitle: '¿Vienes de otro teléfono?',
  emptyBody: 'Restaura su copia de seguridad para traer tus horas, obras y ajustes.',
  share: 'Guardar una copia',
  onThisPhone: 'En este teléfono',
  contents:
    'La copia también incluye tus ajustes. Quien tenga el archivo puede leerlo. No incluye tu sesión ni tu suscripción.',
  records: {
    sites: 'Obras',
    entries: 'Registros',
    plannedShifts: 'Turnos planeados',
    invoices: 'Facturas',
  },
  restore: 'Restaurar un archivo',
  refusedTitle: 'No se puede restaurar ese archivo',
  chooseAnother: 'Elegir otro archivo',
  nothingChanged: 'No se cambió nada',
  confirmTitle: '¿Restaurar esta copia?',
  savedAt: 'Guardada el %{date}, %{time}',
  replaceTitle: 'Reemplaza todo lo de este teléfono',
  replaceBody: {
    one: 'Se reemplazarán tu registro, tus obras y tus ajustes. No se puede deshacer.',
    other: 'Se reemplazarán tus %{count} registros, tus obras y tus ajustes. No se puede deshacer.',
  },
  confirm: 'Restaurar',
  confirmReplace: 'Reemplazar y restaurar',
  restored: 'Copia restaurada',
  settingsNotRestored:
    'Tus horas se restauraron, pero no se pudieron guardar los ajustes. Libera espacio y restaura el archivo otra vez.',
  problems: {
    empty: 'El archivo está vacío. Cópialo o descárgalo de nuevo.',
    truncated: 'El archivo está incompleto o dañado. Cópialo o descárgalo de nuevo.',
    foreign:
      'No es una copia de Jobsite Timesheet. Busca un archivo llamado jobsite-timesheet-backup.',
    newer: 'Esta copia es de una versión más nueva. Actualiza la app e inténtalo de nuevo.',
    invalid: 'El archivo tiene un valor no válido en %{path}. Prueba con otra copia.',
    tooLarge: 'El archivo pasa de %{megabytes} MB, demasiado para una copia de seguridad.',
    unreadable:
      'No se pudo leer el archivo como texto. Revisa que sea una copia y que esté descargada.',
  },
};
