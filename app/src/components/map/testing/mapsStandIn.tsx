import {Component} from 'react';
import {View, type ViewProps} from 'react-native';
import type {MapMarkerProps, MapOverlayProps, MapViewProps} from 'react-native-maps';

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
export const Polyline = (props: ViewProps) => <View {...props} testID="polyline" />;

export function Overlay(props: MapOverlayProps) {
  const [[north], [south]] = props.bounds;
  // Android throws on corners in the wrong order, and neither platform sends headers with the image's request.
  if (south > north) throw new Error('southern latitude exceeds northern latitude');
  if (!/^(file|data):/.test((props.image as {uri: string}).uri)) throw new Error('401');
  return <View {...(props as ViewProps)} testID="overlay" />;
}

export const PROVIDER_GOOGLE = 'google';
