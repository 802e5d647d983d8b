import type { Messages } from '../en';

export const errors: Messages['errors'] = {
  storageWriteFailed:
    'No se pudo guardar y no cambió nada. Puede que el teléfono no tenga espacio: libera un poco e inténtalo de nuevo.',
  unexpected: 'Algo salió mal. Inténtalo de nuevo.',
  recovery: {
    startupTitle: 'No se pudieron abrir tus horas',
    startupBody:
      'No se eliminó nada. Revisa que el teléfono tenga espacio libre y que la app esté actualizada, y vuelve a intentarlo.',
    renderTitle: 'Algo salió mal',
    renderBody: 'Tus horas están a salvo en este teléfono y el turno en curso sigue contando.',
    details: 'Detalles: %{message}',
  },
};
