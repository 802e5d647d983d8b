import type { Messages } from '../en';

export const shifts: Messages['shifts'] = {
  saved: {
    clockedIn: 'Entrada marcada: %{time}',
    clockedOut: 'Salida marcada: %{time}',
    switched: 'Cambiaste a %{site}: %{time}',
    visit: 'Se guardó %{times} en %{site}',
    absence: 'Se descontó %{times}',
    startCorrected: 'Nueva hora de entrada: %{time}',
    siteChanged: 'La obra cambió a %{site}',
    discarded: 'Turno descartado',
    breakStarted: 'En descanso: %{time}',
    breakEnded: 'Fin del descanso: %{time}',
    dismissed: 'Recordatorio descartado',
  },
  outdated: {
    recorded: 'Esa hora ya está registrada.',
    changed: 'Ese recordatorio cambió y no se registró nada. Revisa el nuevo en Hoy.',
    expired: 'Ese recordatorio venció y no se registró nada. Revisa tu periodo de pago.',
    withdrawn: 'Ese recordatorio ya no aplica y no se registró nada.',
  },
  errors: {
    alreadyRunning: 'Ya tienes un turno en curso. Termínalo primero.',
    notRunning: 'No tienes un turno en curso.',
    alreadyOnBreak: 'Ya estás en un descanso.',
    notOnBreak: 'No estás en un descanso.',
    undoConflict: 'No se puede deshacer porque tus registros ya cambiaron.',
    detectionNotSaved:
      'No se pudo guardar una llegada o salida. Puede que el teléfono no tenga espacio: libera un poco para seguir recibiendo recordatorios.',
  },
};
