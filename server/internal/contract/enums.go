package contract

// SystemTypes lists the values of SystemType in the order of the OpenAPI document. The generator emits no such list.
var SystemTypes = []SystemType{
	SystemTypeCctv, SystemTypeIncident, SystemTypeCounting,
	SystemTypeSignal, SystemTypeCrosswalk, SystemTypeLighting,
	SystemTypeVms, SystemTypeWim, SystemTypeTunnelBridge,
}
