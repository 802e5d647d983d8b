import type { Messages } from '../en';

export const review: Messages['review'] = {
  title: 'Revisar horas',
  toReview: 'Por revisar',
  hours: 'Horas',
  memberCount: {
    one: '1 persona',
    other: '%{count} personas',
  },
  pendingCount: {
    one: '1 pendiente',
    other: '%{count} pendientes',
  },
  noMembersWaiting: 'Sin pendientes',
  showMore: 'Ver más',
  tabs: {
    label: 'Envíos que se muestran',
    pending: 'Pendientes',
    reviewed: 'Revisados',
  },
  empty: {
    pending: {
      title: 'Estás al día',
      message: 'Los envíos nuevos aparecen aquí cuando tu cuadrilla los manda.',
    },
    reviewed: {
      title: 'Aún no has revisado nada',
      message: 'Aquí se guardan los envíos que apruebas o rechazas.',
    },
  },
  forbidden: {
    title: 'Solo para revisores',
    message: 'Necesitas ser revisor en una organización con plan activo.',
    action: 'Ver mi cuenta',
  },
  invite: {
    title: 'Invita a tu cuadrilla',
    code: 'Código de cuadrilla',
    share: 'Compartir código de cuadrilla',
    message:
      'Únete a %{orgName} en Jobsite Timesheet. Abre Ajustes, luego Cuenta, y escribe este código de cuadrilla: %{joinCode}',
  },
  logo: {
    add: 'Agregar un logo',
    change: 'Cambiar logo',
    hint: 'Tu cuadrilla lo ve en la app',
    uploading: 'Subiendo…',
    saved: 'Logo guardado',
    remove: 'Quitar logo',
    removeTitle: '¿Quitar el logo?',
    removeMessage: 'Tu cuadrilla dejará de verlo.',
    removed: 'Se quitó el logo',
  },
  payroll: {
    action: 'Exportar horas aprobadas',
    hint: 'Un CSV para la nómina',
    exporting: 'Preparando el archivo…',
    sheetTitle: 'Fechas para exportar',
    currentPeriod: 'Este periodo: %{period}',
    previousPeriod: 'Anterior: %{period}',
    noHours: 'No hay horas aprobadas en %{period}.',
    fileName: 'horas-aprobadas',
    columns: {
      name: 'Nombre',
      email: 'Correo',
      start: 'Desde',
      end: 'Hasta',
      duration: 'Total (h:mm)',
      hours: 'Total de horas',
      minutes: 'Total de minutos',
    },
  },
  detail: {
    title: 'Envío',
    sentBy: 'Enviado por %{email}',
    sentToday: '%{hours} horas · enviado hoy, %{time}',
    sentOn: '%{hours} horas · enviado el %{date}, %{time}',
    additionalBody: 'Se suman a las horas ya aprobadas de este periodo.',
    ownHours: 'Otro revisor tiene que revisar tus propias horas.',
    approvedBy: 'Aprobado por %{name}',
    rejectedBy: 'Rechazado por %{name}',
    missingTitle: 'Este envío se retiró',
    missingMessage: 'Ya no hay nada que revisar aquí.',
    backToQueue: 'Volver a la lista',
  },
  overlap: {
    title: 'Ya hay %{hours} horas aprobadas en estos días',
    body: 'Revisa que sea trabajo adicional y no las mismas horas enviadas otra vez.',
    day: '%{approvedHours} aprobadas +\u00A0%{hours}\u00A0nuevas',
    confirmTitle: '¿Sumar a las horas ya aprobadas?',
    confirmMessage:
      'Estos días ya tienen %{approvedHours} horas aprobadas. La nómina contará %{hours} más, y una aprobación no se puede deshacer.',
    confirm: 'Aprobar %{hours} más',
  },
  approve: {
    action: 'Aprobar',
    done: 'Aprobaste %{hours} horas de %{name}',
  },
  reject: {
    action: 'Rechazar',
    title: 'Rechazar estas horas',
    comment: '¿Qué hay que corregir?',
    hint: '%{name} verá esto y podrá corregir las horas y enviarlas de nuevo.',
    confirm: 'Rechazar y enviar comentario',
    done: 'Devuelto a %{name}',
  },
  errors: {
    commentRequired: 'Escribe qué hay que corregir.',
    commentTooLong: 'Usa 1,000 caracteres o menos.',
  },
};
