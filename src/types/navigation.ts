import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ItemDraft } from './list';

export type RootStackParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  MyLists: undefined;
  ListEditor: { listId: string };
  /** Creates a list when it has no parameters. */
  ListSettings: { listId: string } | undefined;

  PasteLink: { listId: string };
  /** Edits the item `itemId`, or else adds an item that starts as `draft`, whose `url` or `barcode` it looks up first. */
  ItemForm: {
    listId: string;
    itemId?: string;
    draft?: Partial<ItemDraft>;
    /** A picked photo, which the form uploads. */
    photoUri?: string;
    notice?: 'ideasOffline';
  };
  Scanner: { listId: string };
  Ideas: { listId: string };
  /** `url` is the link within the shared `text`. */
  ShareTarget: { text: string; url: string | null };

  Share: { listId: string };
  CoManagers: { listId: string };
  AcceptInvite: { token: string };
  Account: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
