import {Component} from 'react';
import {View, type ViewProps} from 'react-native';
import type {MapMarkerProps, MapViewProps} from 'react-native-maps';

/** Stands in for react-native-maps, which has no native side under Jest. */
export default class MapView extends Component<MapViewProps> {
  camera = this.props.initialCamera;
  getCamera = async () => this.camera;

  animateCamera(camera: typeof this.camera) {
    this.camera = camera;
    (this.props.onRegionChangeComplete as () => void)();
  }

  override render() {
    return <View {...this.props} testID="google-map" />;
  }
}

export const glides = jest.fn();

export class Marker extends Component<MapMarkerProps> {
  animateMarkerToCoordinate = glides;

  override render() {
    return <View {...(this.props as ViewProps)} testID="marker" />;
  }
}

export const Circle = (props: ViewProps) => <View {...props} testID="circle" />;
export const PROVIDER_GOOGLE = 'google';
