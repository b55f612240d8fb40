import {printAsync} from 'expo-print';
import {Share} from 'react-native';

/** In points. iOS takes no margins from the page's own style. */
const MARGIN = 40;

export async function shareText(message: string): Promise<void> {
  await Share.share({message});
}

export async function printPage(html: string): Promise<void> {
  const margins = {top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN};
  await printAsync({html, margins}).catch((error: {code?: string}) => {
    // This is how iOS says that the user closed the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
