import {Component} from 'react';

import LaunchError from './LaunchError';

/** Restart mounts the children again, which creates a new store from storage. */
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <LaunchError
        icon="alert-circle-outline"
        title="Something went wrong"
        body="Everything you saved is still on this phone. Restart Amptap to carry on."
        action={{
          label: 'Restart',
          icon: 'refresh',
          onPress: () => this.setState({hasError: false}),
        }}
      />
    );
  }
}
