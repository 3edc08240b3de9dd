import { Component } from 'react';
import { Crashed } from '../ui/Failures';

// Keeps one screen's crash from taking the others with it.
export class CrashBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError = (error) => ({ error });

  render() {
    const { error } = this.state;
    return error ? (
      <Crashed error={error} retry={() => this.setState({ error: null })} />
    ) : (
      this.props.children
    );
  }
}
