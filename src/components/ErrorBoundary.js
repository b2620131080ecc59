import {Component} from 'react';
import ErrorState from './ErrorState';
import Screen from './Screen';

export default class ErrorBoundary extends Component {
  state = {error: null};

  static getDerivedStateFromError(error) {
    return {error};
  }

  render() {
    if (!this.state.error) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          error={this.state.error}
          onRetry={() => this.setState({error: null})}
        />
      </Screen>
    );
  }
}
