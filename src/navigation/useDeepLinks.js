import {useEffect} from 'react';
import {useServices} from '../hooks/useServices';
import {parseDeepLink} from '../utils/deepLinks';

/** Opens the launch URL and each later link from a widget or notification. */
export function useDeepLinks(navigationRef) {
  const {links} = useServices().platform;
  useEffect(() => {
    function openLink(url) {
      const route = parseDeepLink(url);
      if (route) {
        navigationRef.navigate(route.name, route.params, {pop: true});
      }
    }
    links.getInitialUrl().then(openLink);
    return links.subscribe(openLink);
  }, [links, navigationRef]);
}
