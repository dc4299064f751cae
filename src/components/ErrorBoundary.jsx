import {Component} from 'react';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Restarting remounts `children`, which reload the stored state and its write queue. */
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
      <Screen palette="primary">
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          hint="Anything that was waiting to be sent is safe.">
          <Button label="Restart Muster" onPress={() => this.setState({hasError: false})} />
        </EmptyState>
      </Screen>
    );
  }
}
