import type { Messages } from '../en';

export const entries: Messages['entries'] = {
  runningTimes: '%{start} – ahora',
  locked: 'Este registro se envió a tu empleador y no se puede cambiar.',
  violations: {
    startInFuture: 'El inicio no puede estar en el futuro',
    endInFuture: 'El fin no puede estar en el futuro',
    endNotAfterStart: 'El fin debe ser posterior al inicio',
    tooLong: 'Un registro puede durar 24 horas como máximo',
    overlap: 'Se cruza con otro registro',
    breakEndNotAfterStart: 'Un descanso debe terminar después de empezar',
    breakOutsideEntry: 'Un descanso debe quedar dentro de su registro',
    breaksOverlap: 'Los descansos no pueden cruzarse',
  },
};
