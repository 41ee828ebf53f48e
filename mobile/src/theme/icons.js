import account from '@iconify-icons/mdi/account.js';
import accountSwitch from '@iconify-icons/mdi/account-switch.js';
import alertCircleOutline from '@iconify-icons/mdi/alert-circle-outline.js';
import apple from '@iconify-icons/mdi/apple.js';
import arrowDownBold from '@iconify-icons/mdi/arrow-down-bold.js';
import arrowLeft from '@iconify-icons/mdi/arrow-left.js';
import arrowUpBold from '@iconify-icons/mdi/arrow-up-bold.js';
import bell from '@iconify-icons/mdi/bell.js';
import bellOffOutline from '@iconify-icons/mdi/bell-off-outline.js';
import bookmark from '@iconify-icons/mdi/bookmark.js';
import bookmarkOutline from '@iconify-icons/mdi/bookmark-outline.js';
import check from '@iconify-icons/mdi/check.js';
import checkCircle from '@iconify-icons/mdi/check-circle.js';
import checkboxBlankCircleOutline from '@iconify-icons/mdi/checkbox-blank-circle-outline.js';
import chevronDown from '@iconify-icons/mdi/chevron-down.js';
import chevronRight from '@iconify-icons/mdi/chevron-right.js';
import clipboardTextOutline from '@iconify-icons/mdi/clipboard-text-outline.js';
import close from '@iconify-icons/mdi/close.js';
import closeCircle from '@iconify-icons/mdi/close-circle.js';
import cloudOffOutline from '@iconify-icons/mdi/cloud-off-outline.js';
import cloudUploadOutline from '@iconify-icons/mdi/cloud-upload-outline.js';
import cog from '@iconify-icons/mdi/cog.js';
import compass from '@iconify-icons/mdi/compass.js';
import controller from '@iconify-icons/mdi/controller.js';
import download from '@iconify-icons/mdi/download.js';
import eyeOffOutline from '@iconify-icons/mdi/eye-off-outline.js';
import fileDocumentOutline from '@iconify-icons/mdi/file-document-outline.js';
import filterOffOutline from '@iconify-icons/mdi/filter-off-outline.js';
import github from '@iconify-icons/mdi/github.js';
import google from '@iconify-icons/mdi/google.js';
import history from '@iconify-icons/mdi/history.js';
import imageOutline from '@iconify-icons/mdi/image-outline.js';
import informationOutline from '@iconify-icons/mdi/information-outline.js';
import linkVariant from '@iconify-icons/mdi/link-variant.js';
import lockOutline from '@iconify-icons/mdi/lock-outline.js';
import logout from '@iconify-icons/mdi/logout.js';
import magnify from '@iconify-icons/mdi/magnify.js';
import microphone from '@iconify-icons/mdi/microphone.js';
import microphoneOff from '@iconify-icons/mdi/microphone-off.js';
import openInNew from '@iconify-icons/mdi/open-in-new.js';
import plus from '@iconify-icons/mdi/plus.js';
import podiumGold from '@iconify-icons/mdi/podium-gold.js';
import refresh from '@iconify-icons/mdi/refresh.js';
import scaleBalance from '@iconify-icons/mdi/scale-balance.js';
import shareVariant from '@iconify-icons/mdi/share-variant.js';
import skipNext from '@iconify-icons/mdi/skip-next.js';
import stop from '@iconify-icons/mdi/stop.js';
import swordCross from '@iconify-icons/mdi/sword-cross.js';
import timerSand from '@iconify-icons/mdi/timer-sand.js';
import translate from '@iconify-icons/mdi/translate.js';
import trashCanOutline from '@iconify-icons/mdi/trash-can-outline.js';
import trophy from '@iconify-icons/mdi/trophy.js';
import tuneVariant from '@iconify-icons/mdi/tune-variant.js';
import undo from '@iconify-icons/mdi/undo.js';
import upload from '@iconify-icons/mdi/upload.js';

/** The Material Design Icons (Pictogrammers, Apache 2.0) in use. Only these are bundled. */
export const ICONS = {
  account,
  'account-switch': accountSwitch,
  'alert-circle-outline': alertCircleOutline,
  apple,
  'arrow-down-bold': arrowDownBold,
  'arrow-left': arrowLeft,
  'arrow-up-bold': arrowUpBold,
  bell,
  'bell-off-outline': bellOffOutline,
  bookmark,
  'bookmark-outline': bookmarkOutline,
  check,
  'check-circle': checkCircle,
  'checkbox-blank-circle-outline': checkboxBlankCircleOutline,
  'chevron-down': chevronDown,
  'chevron-right': chevronRight,
  'clipboard-text-outline': clipboardTextOutline,
  close,
  'close-circle': closeCircle,
  'cloud-off-outline': cloudOffOutline,
  'cloud-upload-outline': cloudUploadOutline,
  cog,
  compass,
  controller,
  download,
  'eye-off-outline': eyeOffOutline,
  'file-document-outline': fileDocumentOutline,
  'filter-off-outline': filterOffOutline,
  github,
  google,
  history,
  'image-outline': imageOutline,
  'information-outline': informationOutline,
  'link-variant': linkVariant,
  'lock-outline': lockOutline,
  logout,
  magnify,
  microphone,
  'microphone-off': microphoneOff,
  'open-in-new': openInNew,
  plus,
  'podium-gold': podiumGold,
  refresh,
  'scale-balance': scaleBalance,
  'share-variant': shareVariant,
  'skip-next': skipNext,
  stop,
  'sword-cross': swordCross,
  'timer-sand': timerSand,
  translate,
  'trash-can-outline': trashCanOutline,
  trophy,
  'tune-variant': tuneVariant,
  undo,
  upload,
};
