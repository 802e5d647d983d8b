import type { Messages } from '../en';

export const billing: Messages['billing'] = {
  pro: 'Pro',
  productName: 'Jobsite Timesheet Pro',
  headline: 'Cobra todas tus horas',
  features: {
    rates: 'Tarifas y ganancias',
    overtime: 'Horas extra y descansos sin pago',
    documents: 'Facturas, hojas de horas y CSV',
    insights: 'Estadísticas y agenda',
  },
  plans: 'Planes',
  annual: {
    name: 'Anual',
    interval: 'al año',
    price: '%{price} al año.',
    priceAfterTrial: 'Luego %{price} al año.',
  },
  monthly: {
    name: 'Mensual',
    interval: 'al mes',
    price: '%{price} al mes.',
    priceAfterTrial: 'Luego %{price} al mes.',
  },
  savings: '−%{percent}%',
  trial: {
    day: {
      one: '1 día gratis',
      other: '%{count} días gratis',
    },
    month: {
      one: '1 mes gratis',
      other: '%{count} meses gratis',
    },
  },
  startTrial: {
    day: {
      one: 'Probar 1 día gratis',
      other: 'Probar %{count} días gratis',
    },
    month: {
      one: 'Probar 1 mes gratis',
      other: 'Probar %{count} meses gratis',
    },
  },
  subscribe: 'Suscribirme',
  renewal: 'Se renueva hasta que canceles.',
  staysFree: 'Registrar tus horas sigue siendo gratis.',
  restore: 'Restaurar compras',
  termsLink: 'Términos',
  privacyLink: 'Privacidad',
  pricesFailed: 'No se cargaron los precios',
  checkoutFailed: 'Pro no se activó',
  offlineTitle: 'No tienes conexión',
  notices: {
    cancelled: {
      title: 'Compra cancelada',
      body: 'No se te cobró nada.',
    },
    pending: {
      title: 'Esperando a la tienda',
      body: 'Pro se activa en cuanto se confirme el pago. Puedes cerrar esta pantalla.',
    },
    nothingToRestore: {
      title: 'No hay ninguna suscripción',
      body: 'Usa la cuenta de la tienda con la que compraste Pro.',
    },
  },
  activated: {
    purchased: 'Ya tienes Pro',
    restored: 'Se restauró Pro',
    alreadySubscribed: 'Ya tenías Pro, así que no se te cobró de nuevo',
  },
  subscribed: {
    headline: 'Tienes Pro',
    status: 'Tu suscripción está activa',
    manage: 'Administrar suscripción',
    manageBody: 'Consulta tu renovación, cambia de plan o cancela en la tienda.',
  },
  locked: {
    title: 'Esto es parte de Pro',
    body: 'Todo lo que guardaste se conserva y vuelve con Pro.',
    action: 'Ver planes',
  },
  terms: {
    title: 'Términos de uso',
    free: {
      title: 'Qué es gratis',
      body: 'Las obras, los recordatorios, los registros y los totales del periodo son gratis y no requieren cuenta. Pro agrega tarifas, horas extra, descansos, estadísticas, la agenda y exportaciones.',
    },
    payment: {
      title: 'Pago y renovación',
      body: 'Pro es una suscripción mensual o anual que se cobra a tu cuenta de la tienda al precio que ves antes de confirmar. Se renueva sola, salvo que canceles al menos 24 horas antes de que termine el periodo.',
    },
    trial: {
      title: 'Prueba gratis',
      body: 'La tienda decide quién puede tener una prueba. Se convierte en suscripción de pago, salvo que canceles al menos 24 horas antes de que termine.',
    },
    cancellation: {
      title: 'Cancelación y reembolsos',
      body: 'Cancela cuando quieras en tu cuenta de la tienda y conserva Pro hasta que termine el periodo pagado. Borrar la app o tu cuenta de cuadrilla no la cancela. La tienda gestiona los reembolsos.',
    },
    data: {
      title: 'Tus registros',
      body: 'Tus registros son tuyos y se guardan en este teléfono, así que haz una copia de seguridad de vez en cuando. Si Pro termina, sus datos se ocultan y se conservan, y tus horas no cambian.',
    },
    accuracy: {
      title: 'Revisa tus números',
      body: 'Los recordatorios dependen de tu teléfono y pueden llegar tarde o no llegar. Las ganancias siguen las tarifas y reglas que escribes y no son asesoría legal, fiscal ni de nómina. Revisa los totales antes de enviarlos.',
    },
  },
  errors: {
    proRequired: 'Esto requiere Pro. Suscríbete o restaura tu compra en Ajustes.',
    offline: 'Conéctate a internet para usar la tienda.',
    getProducts:
      'La tienda no envió sus precios. Revisa que tengas la sesión iniciada e inténtalo de nuevo.',
    getEntitlement:
      'La tienda no respondió. Revisa que tengas la sesión iniciada e inténtalo de nuevo.',
    purchase:
      'La compra no se completó. Revisa tu forma de pago en la tienda e inténtalo de nuevo.',
    restore:
      'No se pudieron restaurar tus compras. Revisa tu sesión en la tienda e inténtalo de nuevo.',
    openSubscriptionPage:
      'No se pudo abrir la tienda. Busca Suscripciones en tu cuenta de la tienda.',
  },
};
