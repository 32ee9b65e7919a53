import {useEffect, useState} from 'react';
import {Provider} from 'react-redux';

import useServices from '../../hooks/useServices';
import {appStopped, createAppStore} from '../../store/createAppStore';
import Splash from './Splash';

/** Owns one store, whose sagas run for as long as this component is mounted. */
export default function StoreProvider({children}) {
  const services = useServices();
  const [store, setStore] = useState(null);

  useEffect(() => {
    const createdStore = createAppStore(services);
    setStore(createdStore);
    return () => {
      createdStore.dispatch(appStopped());
    };
  }, [services]);

  return store ? <Provider store={store}>{children}</Provider> : <Splash />;
}
