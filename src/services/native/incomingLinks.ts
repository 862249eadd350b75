import { Linking, Platform } from 'react-native';
import type { IncomingLinks } from '../device.service';
import { subscribeToShareInbox } from './shareInbox';

/** Each returned value delivers the launch link once, however often it is subscribed to. */
export function createIncomingLinks(): IncomingLinks {
  let isLaunchLinkHandled = false;

  return {
    subscribe(listener) {
      let isSubscribed = true;
      let lastEventUrl: string | undefined;

      const subscription = Linking.addEventListener('url', ({ url }) => {
        lastEventUrl = url;
        listener(url);
      });

      Linking.getInitialURL()
        .then(url => {
          if (!isSubscribed || isLaunchLinkHandled) {
            return;
          }
          isLaunchLinkHandled = true;
          // A link that arrives during start-up is both an event and the initial URL.
          if (url && url !== lastEventUrl) {
            listener(url);
          }
        })
        .catch(console.error);

      // On Android, MainActivity turns shared text into the same link.
      const unsubscribeFromInbox =
        Platform.OS === 'ios'
          ? subscribeToShareInbox(text =>
              listener(`oskastund://share?text=${encodeURIComponent(text)}`),
            )
          : undefined;

      return () => {
        isSubscribed = false;
        subscription.remove();
        unsubscribeFromInbox?.();
      };
    },
  };
}
