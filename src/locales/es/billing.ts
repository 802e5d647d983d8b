import type { Messages } from '../en';

export const billing: Messages['billing'] = {
  pro: 'Pro',
  productName: 'Jobsite Timesheet Pro',
  errors: {
    proRequired: 'Esto requiere Pro. Suscríbete o restaura tu compra en Ajustes.',
    offline: 'No tienes conexión. Conéctate a internet e inténtalo de nuevo.',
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
