import type { Messages } from '../en';

export const errors: Messages['errors'] = {
  storageFull:
    'El almacenamiento del teléfono está lleno y no se guardó nada. Libera espacio e inténtalo de nuevo.',
  storageWriteFailed: 'No se pudo guardar en este teléfono y no cambió nada. Inténtalo de nuevo.',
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
