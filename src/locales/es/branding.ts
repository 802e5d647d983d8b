import type { Messages } from '../en';

export const branding: Messages['branding'] = {
  preview: 'En tus facturas y hojas de horas',
  sampleName: 'Tu negocio',
  sampleContact: 'Dirección, teléfono y correo',
  logo: 'Logo',
  addLogo: 'Agregar un logo',
  changeLogo: 'Cambiar logo',
  removeLogo: 'Quitar logo',
  invalidLogo: 'No se pudo usar esa imagen. Elige otra.',
  name: 'Nombre del negocio',
  nameHint: 'O tu nombre, si trabajas por tu cuenta.',
  contact: 'Datos de contacto',
  contactHint: 'Dirección, teléfono, correo y número de licencia o fiscal.',
  saved: 'Datos del negocio guardados',
};
