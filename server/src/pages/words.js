/** The web pages' text, by language. */
export const WORDS = {
  en: {
    signInWith: 'Sign in with',
    deleteForGood: 'Delete my account',
    startAgain: 'Start again',
    deletion: [
      'Delete your Laurel account',
      'In the app, open <b>You</b>, tap <b>Delete my data</b> and confirm.',
      'This removes your account, ranking, duels, waiting list, recommendations and settings at once. It can’t be undone.',
      'No longer have the app? Sign in below and you’ll be asked to confirm. An anonymous account holds nothing that identifies you, so it can only be deleted from its phone.',
    ],
    confirm: [
      'Delete this account?',
      'Your ranking, duels, waiting list and settings will be removed for good, from every phone.',
    ],
    deleted: ['Your account is deleted', 'Thanks for playing. You can close this window.'],
    noAccount: ['Nothing to delete', 'There is no Laurel account for that sign-in.'],
    notDeleted: ['Nothing was deleted', 'The sign-in was cancelled, or it has expired.'],
    expired: ['This sign-in has expired', 'Close this window, go back to Laurel and try again.'],
  },
  es: {
    signInWith: 'Iniciar sesión con',
    deleteForGood: 'Eliminar mi cuenta',
    startAgain: 'Volver a empezar',
    deletion: [
      'Elimina tu cuenta de Laurel',
      'En la app, abre <b>Tú</b>, toca <b>Eliminar mis datos</b> y confirma.',
      'Se eliminan al momento tu cuenta, tu ranking, tus duelos, tus pendientes, tus recomendaciones y tus ajustes. No se puede deshacer.',
      '¿Ya no tienes la app? Inicia sesión aquí abajo y te pediremos que lo confirmes. Una cuenta anónima no guarda nada que te identifique, así que solo se puede eliminar desde su móvil.',
    ],
    confirm: [
      '¿Eliminar esta cuenta?',
      'Tu ranking, tus duelos, tus pendientes y tus ajustes se eliminarán para siempre, en todos tus móviles.',
    ],
    deleted: ['Tu cuenta se ha eliminado', 'Gracias por jugar. Ya puedes cerrar esta ventana.'],
    noAccount: ['Nada que eliminar', 'No hay ninguna cuenta de Laurel con ese inicio de sesión.'],
    notDeleted: ['No se ha eliminado nada', 'El inicio de sesión se ha cancelado o ha caducado.'],
    expired: [
      'Este inicio de sesión ha caducado',
      'Cierra esta ventana, vuelve a Laurel e inténtalo de nuevo.',
    ],
  },
};
